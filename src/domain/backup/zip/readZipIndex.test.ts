import { strToU8, Zip, type ZipInputFile } from 'fflate';
import type { ByteSource } from '../bytes';
import { readZipIndex } from './readZipIndex';

const FILLER = new Uint8Array(2 ** 20);
const FILLER_COUNT = 4100;

/** A zip of 4 GB of zeros and one small file. Only its last part is kept, and can be read. */
function aHugeZip(): ByteSource {
  let size = 0;
  let tail: Uint8Array[] = [];
  const zip = new Zip((_error, bytes) => {
    size += bytes.length;
    tail = bytes === FILLER ? [bytes] : [...tail, bytes];
  });

  function add(filename: string, parts: Uint8Array[]) {
    const file: ZipInputFile = {
      filename,
      size: parts.length * parts[0].length,
      crc: 0,
      compression: 0,
    };
    zip.add(file);
    parts.forEach((part, index) => file.ondata!(null, part, index === parts.length - 1));
  }
  add('zeros', Array(FILLER_COUNT).fill(FILLER));
  add('photos/last.jpg', [strToU8('a picture')]);
  zip.end();

  const kept = Buffer.concat(tail);
  return { size, read: async (start, length) => kept.subarray(start - size).subarray(0, length) };
}

it('finds the files of a zip that is over 4 GB', async () => {
  const [zeros, last] = await readZipIndex(aHugeZip());

  expect(zeros).toMatchObject({ name: 'zeros', size: FILLER_COUNT * FILLER.length });
  expect(last).toMatchObject({ name: 'last.jpg', size: 9 });
  expect(last.headerStart).toBeGreaterThan(zeros.size);
});
