import { refuseInserts } from '@test/aDiary';
import { aPhone, type Phone } from '@test/aPhone';
import { aPhoneInUse, jsonOf, lastShared, withEntries, zipOf } from '@test/backup/steps';
import { control, openApp, restartApp, returnToApp, tap, wait } from '@test/screens';
import { fireEvent, screen } from '@testing-library/react-native';
import { readTally } from '@/diary/backup/readDiaryCopy';
import { DAY } from '@/domain/time';

let zip: Uint8Array;
let json: Uint8Array;
let phone: Phone;

beforeAll(async () => {
  const old = await aPhoneInUse();
  zip = await zipOf(old);
  json = Buffer.from(await jsonOf(old));
});

beforeEach(async () => {
  phone = await aPhone();
});

async function tapAndFinish(label: string) {
  await tap(label);
  await wait(phone, 100);
}

describe('exporting', () => {
  beforeEach(() => withEntries(phone));

  it('shares the JSON from Settings', async () => {
    await openApp(phone, '/settings');
    await tap('Export JSON');
    await tapAndFinish('Export JSON');

    expect(lastShared(phone).name).toBe('afterfork-diary-2026-03-10.json');
  });

  it('shows in Settings when a backup file was last made', async () => {
    await openApp(phone, '/settings');
    await tap('Back up and restore, No backup file made yet');
    await tapAndFinish('Make a backup');
    await tap('Back');
    await returnToApp(phone, 3 * DAY);

    expect(control('Back up and restore, Last file made 3 days ago')).toBeOnTheScreen();
  });

  it('says how many photos are not in the backup', async () => {
    phone.services.photos.remove(phone.services.photos.list()[0]);
    await openApp(phone, '/backup');
    await tapAndFinish('Make a backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/1 photo couldn’t be read/);
  });

  it('says when the file could not be made', async () => {
    jest.spyOn(phone.services.files, 'create').mockImplementation(() => {
      throw new Error('disk is full');
    });
    await openApp(phone, '/backup');
    await tapAndFinish('Make a backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t make the file/);
  });

  it.each(['Cancel', 'Back'])('opens no share sheet after %s', async (wayOut) => {
    await openApp(phone, '/backup');
    fireEvent.press(control('Make a backup'));
    await tapAndFinish(wayOut);

    expect(phone.services.files.shared).toEqual([]);
  });

  it('keeps an export until the next launch, and no longer', async () => {
    await openApp(phone, '/backup');
    await tapAndFinish('Make a backup');
    expect(phone.services.files.cachedCount()).toBe(1);

    await restartApp(phone);
    expect(phone.services.files.cachedCount()).toBe(0);
  });

  it('sweeps old PDFs at launch too', async () => {
    const clear = jest.spyOn(phone.services.printer, 'clear');
    await openApp(phone);

    expect(clear).toHaveBeenCalledTimes(1);
  });
});

describe('restoring', () => {
  async function choose(file: Uint8Array | undefined) {
    phone.services.files.willPick(file);
    await openApp(phone, '/settings');
    await tap(/^Back up and restore/);
    await tap(/^Restore from a file/);
    await tapAndFinish('Choose a file');
  }

  it('shows what the file holds before anything changes', async () => {
    await choose(zip);

    for (const fact of ['2 meals', '1 movement', '2 photos', 'Entries to add, 3']) {
      expect(screen.getByLabelText(fact)).toBeOnTheScreen();
    }
    expect(readTally(phone.diary).meals).toBe(0);
  });

  it('leads to the restored meals', async () => {
    await choose(zip);
    await tapAndFinish('Restore');
    await tap('Open my diary');

    expect(control(/^toast with butter/)).toBeOnTheScreen();
  });

  it('warns that a JSON export comes without its photos', async () => {
    await choose(json);

    expect(screen.getByRole('alert')).toHaveTextContent(/2 photos are not in this file/);
  });

  it('says that a file is cut off', async () => {
    await choose(zip.subarray(0, zip.length / 2));

    expect(screen.getByRole('alert')).toHaveTextContent(/cut off.*Your diary is unchanged/);
  });

  it('says nothing when the picker is closed', async () => {
    await choose(undefined);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('can be tried again after the disk was full', async () => {
    const makeRoom = refuseInserts(phone.database, 'movements');
    await choose(zip);
    await tapAndFinish('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t restore/);

    makeRoom();
    await tapAndFinish('Restore');
    expect(screen.getByText('Your diary is restored')).toBeOnTheScreen();
  });

  it('keeps no copy of the file when the user backs out', async () => {
    await choose(zip);
    await tap('Back');

    expect(phone.services.files.cachedCount()).toBe(0);
  });

  it('keeps no copy of a file that it refuses', async () => {
    await choose(Buffer.from('a shopping list'));

    expect(phone.services.files.cachedCount()).toBe(0);
  });
});
