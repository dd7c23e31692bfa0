import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneFileExchange } from './phoneFileExchange';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const files = phoneFileExchange();
const folder = new Directory(Paths.cache, 'exchange');

function userPicks(bytes: number[]) {
  const file = new File(Paths.document, 'picked.zip');
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  const result = new File(file.uri);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: false });
  return { file, result };
}

beforeEach(() => files.clear());

it('shares a file of the parts that it was given, in order', async () => {
  const file = files.create('backup', 'zip');
  file.append(new Uint8Array([1, 2]));
  file.append(new Uint8Array([3]));
  await file.share();
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;

  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

it('tells the share sheet the file’s name and type', async () => {
  await files.create('diary', 'json').share();

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/diary\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('starts the day’s second backup from nothing', () => {
  files.create('backup', 'zip').append(new Uint8Array([1, 2]));
  files.create('backup', 'zip');

  expect(new File(folder, 'backup.zip').size).toBe(0);
});

it('reads any part of a picked file', async () => {
  userPicks([10, 11, 12, 13]);
  const picked = (await files.pick())!;

  expect([picked.size, ...(await picked.read(1, 2))]).toEqual([4, 11, 12]);
});

it('takes over the copy that iOS makes, and leaves the user’s own file on Android', async () => {
  const { file } = userPicks([1]);
  await files.pick();

  expect(file.exists).toBe(Platform.OS === 'android');
});

it('keeps no copy of a picked file that is discarded', async () => {
  userPicks([1]);
  (await files.pick())!.discard();

  expect(folder.list()).toEqual([]);
});

it('keeps no half copy when the disk fills', async () => {
  const { result } = userPicks([1]);
  result.move = result.copy = async (destination) => {
    destination.create();
    throw new Error('disk is full');
  };

  await expect(files.pick()).rejects.toThrow('disk is full');
  expect(folder.list()).toEqual([]);
});

it('gives nothing when the picker is closed', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await files.pick()).toBeUndefined();
});

it('leaves no export once cleared', () => {
  files.create('backup', 'zip');
  files.clear();

  expect(folder.exists).toBe(false);
});
