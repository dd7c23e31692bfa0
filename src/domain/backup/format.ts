/** docs/formats.md describes the files. A change that an older app would misread needs a new version. */
export const FORMAT = { format: 'afterfork', version: 1 } as const;

export const DIARY_FILE_NAME = 'diary.json';
export const PHOTO_FOLDER = 'photos';

export const MEGABYTE = 1_000_000;

/** The JSON is read whole, so it has to fit in a phone's memory. Photos are read one at a time. */
export const JSON_BYTE_LIMIT = 128 * MEGABYTE;
export const PHOTO_FILE_BYTE_LIMIT = 32 * MEGABYTE;
