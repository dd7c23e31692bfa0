import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { phonePlaceRetry } from './phonePlaceRetry';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function aDefinedTask(work = async () => {}) {
  const retry = phonePlaceRetry();
  retry.define(work);
  const [name, run] = jest.mocked(defineTask).mock.lastCall;
  return { retry, name, run };
}

describe('the background task', () => {
  it('is scheduled under the name that it was defined with', async () => {
    const { retry, name } = aDefinedTask();
    await retry.setScheduled(true);

    expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  });

  it('can be taken off the schedule', async () => {
    const { retry, name } = aDefinedTask();
    await retry.setScheduled(false);

    expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
  });

  it('tells the phone when its work failed', async () => {
    const { run } = aDefinedTask(() => Promise.reject(new Error('The diary is locked')));

    expect(await run()).toBe(2);
  });

  it('does not trouble the app when the phone refuses to schedule it', async () => {
    jest.mocked(registerTaskAsync).mockRejectedValueOnce(new Error('Restricted'));

    await expect(aDefinedTask().retry.setScheduled(true)).resolves.toBeUndefined();
  });
});
