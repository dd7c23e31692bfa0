import { Alert } from 'react-native';
import { phoneFeedback } from './phoneFeedback';

function ask() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = phoneFeedback.confirm({
    title: 'Delete this meal?',
    message: 'This cannot be undone.',
    confirm: 'Delete',
    cancel: 'Keep',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  const press = (label) => buttons.find(({ text }) => text === label).onPress();
  return { answer, press, dismiss: options.onDismiss };
}

it.each([
  ['Delete', true],
  ['Keep', false],
])('takes “%s” as %s', async (label, isConfirmed) => {
  const { answer, press } = ask();
  press(label);

  expect(await answer).toBe(isConfirmed);
});

it('takes Android’s Back as a no', async () => {
  const { answer, dismiss } = ask();
  dismiss();

  expect(await answer).toBe(false);
});
