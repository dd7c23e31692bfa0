import { Directory, File, Paths } from 'expo-file-system';
import { phoneInbox } from './phoneInbox';

// The files are real calls on the in-memory disk that expo-file-system ships for tests.
const mockExclude = jest.fn();
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: () => ({ exclude: mockExclude }),
}));

const inbox = phoneInbox();
const fileNamed = (name) => new File(Paths.document, 'inbox', name);

beforeEach(inbox.clear);
afterEach(() => jest.restoreAllMocks());

it('reads back what was added', () => {
  inbox.add('tap', '{"text":"보리차"}');

  expect(inbox.list().map(inbox.read)).toEqual(['{"text":"보리차"}']);
});

it('does not list a file that is still being written', () => {
  fileNamed('tap.part').write('{');

  expect(inbox.list()).toEqual([]);
});

it('keeps a file that is set aside, and no longer lists it', () => {
  inbox.add('tap', '{');
  inbox.setAside('tap.json');

  expect(inbox.list()).toEqual([]);
  expect(fileNamed('tap.json.bad').textSync()).toBe('{');
});

it('clears the files that were set aside too', () => {
  inbox.add('waiting', '{}');
  inbox.add('damaged', '{');
  inbox.setAside('damaged.json');
  inbox.clear();

  expect(new Directory(Paths.document, 'inbox').list()).toEqual([]);
});

it('keeps its folder out of backups', () => {
  expect(mockExclude).toHaveBeenCalledWith(new Directory(Paths.document, 'inbox').uri);
});

it('looks in the App Group on a phone that has one', () => {
  const group = new Directory(Paths.cache, 'group');
  new File(group, 'inbox/siri.json').create({ intermediates: true });
  jest
    .spyOn(Paths, 'appleSharedContainers', 'get')
    .mockReturnValue({ 'group.app.afterfork.diary': group });

  expect(inbox.list()).toEqual(['siri.json']);
});
