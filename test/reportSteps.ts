import type { Watcher } from '@/diary/slowWork';
import { makePdf, type PdfProgress, type PdfRequest } from '@/features/report/pdf/makePdf';
import { aDiary } from './aDiary';
import { fakePhotoStore } from './fakes/fakePhotoStore';
import { fakePrinter } from './fakes/fakePrinter';

type PdfOptions = Partial<PdfRequest & Watcher<PdfProgress>>;

/** As much of a phone as a PDF needs, which runs in Node. */
export async function aPrintingPhone(time?: { now?: string; zone?: string }) {
  const { diary, clock } = await aDiary(time);
  return { diary, clock, services: { photos: fakePhotoStore(), printer: fakePrinter() } };
}

export type PrintingPhone = Awaited<ReturnType<typeof aPrintingPhone>>;

/** Makes the PDF without its screen: for 1–10 March 2026, with every photo. */
export function pdfOn({ diary, services }: PrintingPhone, options: PdfOptions = {}) {
  const { signal = new AbortController().signal, onProgress = () => {}, ...request } = options;
  return makePdf(
    diary,
    services,
    {
      period: { first: '2026-03-01', last: '2026-03-10' },
      photoChoice: { meal: true, movement: true },
      region: { country: 'GB', uses24Hours: true },
      ...request,
    },
    { signal, onProgress },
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
