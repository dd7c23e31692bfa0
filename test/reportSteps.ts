import type { Photo } from '@/domain/photo';
import { makePdf, type PdfRequest } from '@/features/report/pdf/makePdf';
import { aDiary } from './aDiary';
import { fakePhotoStore } from './fakes/fakePhotoStore';
import { fakePrinter } from './fakes/fakePrinter';

type PdfOptions = Partial<
  PdfRequest & Pick<Parameters<typeof makePdf>[1], 'signal' | 'onProgress'>
>;

/** As much of a phone as a PDF needs, which runs in Node. */
export async function aPrintingPhone(time?: { now?: string; zone?: string }) {
  const { diary, clock } = await aDiary(time);
  return { diary, clock, services: { photos: fakePhotoStore(), printer: fakePrinter() } };
}

export type PrintingPhone = Awaited<ReturnType<typeof aPrintingPhone>>;

/** Stores a file whose bytes are its name, and gives the record that an entry takes. */
export async function aStoredPhoto({ services }: PrintingPhone, name: string): Promise<Photo> {
  await services.photos.write(`${name}.jpg`, Buffer.from(name));
  return { id: name, fileName: `${name}.jpg`, takenAt: null, lat: null, lng: null };
}

/** Makes the PDF without its screen: for 1–10 March 2026, with every photo. */
export function pdfOn({ diary, services }: PrintingPhone, options: PdfOptions = {}) {
  const { signal = new AbortController().signal, onProgress = () => {}, ...request } = options;
  return makePdf(
    {
      period: { first: '2026-03-01', last: '2026-03-10' },
      photoChoice: { meal: true, movement: true },
      region: { country: 'GB', uses24Hours: true },
      ...request,
    },
    { diary, services, signal, onProgress },
  );
}

/** What a reader finds in the latest PDF. */
export function printedOn({ services }: PrintingPhone) {
  const job = [...services.printer.files].at(-1);
  if (!job) throw new Error('No PDF was printed');

  const [summary, diary] = job.html.split('<body>')[1].split('<div id="diary">').map(textOf);
  const photos = [...job.html.matchAll(/<img [^>]*src="data:image\/jpeg;base64,([^"]*)"/g)];
  return {
    ...job,
    summary,
    diary,
    photos: photos.map(([, base64]) => Buffer.from(base64, 'base64').toString()),
  };
}

function textOf(html: string) {
  return html
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
}
