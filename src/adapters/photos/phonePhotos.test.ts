import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import * as imagePicker from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';
import { CameraDeniedError } from '@/services/PhotoPicker';
import { phonePhotoLabeller } from './phonePhotoLabeller';
import { phonePhotoPicker } from './phonePhotoPicker';
import { phonePhotoStore } from './phonePhotoStore';

/** The phone's files by address. A picture is only its size. */
const mockDisk = new Map();
const mockModules = new Map();

jest.mock('expo', () => ({
  requireNativeModule: (name) => mockModules.get(name),
  requireOptionalNativeModule: (name) => mockModules.get(name) ?? null,
}));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    static pickFileAsync = jest.fn();
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    within = () => [...mockDisk.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.within().length > 0;
    }
    create = () => {};
    info = () => ({ files: this.within().map((uri) => uri.slice(this.uri.length + 1)) });
    write = (content) => void mockDisk.set(this.uri, content);
    bytes = async () => mockDisk.get(this.uri);
    base64 = this.bytes;
    delete() {
      if (!this.exists) throw new Error('It does not exist');
      this.within().forEach((uri) => mockDisk.delete(uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache', document: 'documents' } };
});
jest.mock('expo-image-manipulator', () => {
  function manipulate(source) {
    let size = mockDisk.get(source);
    const release = () => {};
    async function saveAsync() {
      mockDisk.set('cache/ImageManipulator/made.jpg', size);
      return { uri: 'cache/ImageManipulator/made.jpg' };
    }
    return {
      release,
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      },
      async renderAsync() {
        if (!size.width) throw new Error('Could not load the image');
        return { ...size, release, saveAsync };
      },
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const EXIF = { DateTimeOriginal: '2026:03:07 19:30:00', GPSLatitude: 37.5, GPSLongitude: 127 };
const WIDE = { width: 4032, height: 3024 };
const pick = (source, place = false) => phonePhotoPicker().pick(source, { place });

function pickerCopies(picture) {
  mockDisk.set('cache/ImagePicker/copy.heic', picture);
  const result = { canceled: false, assets: [{ uri: 'cache/ImagePicker/copy.heic', exif: EXIF }] };
  imagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  imagePicker.getPendingResultAsync.mockResolvedValue(result);
}

afterEach(() => {
  mockDisk.clear();
  mockModules.clear();
  jest.restoreAllMocks();
});

describe('the picker', () => {
  it.each([
    [WIDE, { width: 1600, height: 1200 }],
    [
      { width: 3024, height: 4032 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('hands over %j as %j with its tags, and keeps no copy', async (picture, jpeg) => {
    pickerCopies(picture);

    expect(await pick('library')).toEqual({ jpeg, exif: EXIF });
    expect(mockDisk.size).toBe(0);
  });

  it('keeps no copy of a picture that it cannot read', async () => {
    pickerCopies('not a picture');

    await expect(pick('library')).rejects.toThrow('Could not load');
    expect(mockDisk.size).toBe(0);
  });

  it('gives nothing when it is cancelled', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pick('library')).toBeUndefined();
  });

  it('says when the camera is denied', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(pick('camera')).rejects.toThrow(CameraDeniedError);
  });

  it('says the same when an old Android is denied the storage that its camera needs', async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    imagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(pick('camera')).rejects.toThrow(CameraDeniedError);
  });

  it('recovers a picture, and removes what the closed app left behind', async () => {
    mockDisk.set('cache/ImagePicker/shot.jpg', WIDE);
    pickerCopies(WIDE);

    expect(await phonePhotoPicker().recover()).toMatchObject({ exif: EXIF });
    expect(mockDisk.size).toBe(0);
  });
});

describe('a photo with its place on Android', () => {
  function answerPermission(answer) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
  }

  it('comes from the document picker, whose original is left alone', async () => {
    answerPermission('granted');
    mockModules.set('PhotoExif', { read: async () => EXIF });
    mockDisk.set('content://media/1', WIDE);
    File.pickFileAsync.mockResolvedValue({
      canceled: false,
      result: new File('content://media/1'),
    });

    expect(await pick('library', true)).toMatchObject({ jpeg: { width: 1600 }, exif: EXIF });
    expect([...mockDisk.keys()]).toEqual(['content://media/1']);
  });

  it('still comes when its place is denied, and says so', async () => {
    answerPermission('never_ask_again');
    pickerCopies(WIDE);

    expect(await pick('library', true)).toMatchObject({ isPlaceDenied: true });
  });
});

describe('the store', () => {
  it('shrinks a copy, and keeps only the photo', async () => {
    const store = phonePhotoStore('photos');
    await store.write('a.jpg', WIDE);

    expect(await store.shrink('a.jpg', { longSide: 400, quality: 0.5 })).toEqual({
      width: 400,
      height: 300,
    });
    expect([...mockDisk]).toEqual([['documents/photos/a.jpg', WIDE]]);
  });

  it('lets a photo be removed twice', async () => {
    const store = phonePhotoStore('photos');
    await store.write('a.jpg', WIDE);
    await store.write('b.jpg', WIDE);
    store.remove('a.jpg');
    store.remove('a.jpg');

    expect(store.list()).toEqual(['b.jpg']);
  });

  it('is cleared with every cache that could hold a copy', async () => {
    const store = phonePhotoStore('photos');
    await store.write('a.jpg', WIDE);
    mockDisk.set('cache/ImagePicker/b.jpg', WIDE).set('cache/ImageManipulator/c.jpg', WIDE);
    await store.clear();

    expect(mockDisk.size).toBe(0);
    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});

describe('the labeller', () => {
  it('passes on what Vision sees', async () => {
    const labels = [{ identifier: 'pizza', confidence: 0.9 }];
    mockModules.set('PhotoLabels', { classify: async () => labels });

    expect(await phonePhotoLabeller().label('documents/photos/a.jpg')).toEqual(labels);
  });

  it('is not available on a phone without the module', () => {
    expect(phonePhotoLabeller().isAvailable).toBe(false);
  });
});
