import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAPER_MARGIN } from '@/domain/report/paper';
import type { Pdf, Printer, PrintJob } from '@/services/Printer';
import { deleteIfThere } from '../deleteIfThere';

/** Where expo-print writes, in the cache of both platforms. */
const PRINT_FOLDER = 'Print';

export function phonePrinter(): Printer {
  return {
    print,
    freeBytes: () => Paths.availableDiskSpace,
    clear: () => deleteIfThere(new Directory(Paths.cache, PRINT_FOLDER)),
  };
}

async function print({ html, paper, fileName }: PrintJob): Promise<Pdf> {
  const { uri } = await printToFileAsync({
    html,
    width: paper.width,
    height: paper.height,
    // For iOS. Android takes its margins from the page's CSS.
    margins: { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN },
    // Android would otherwise apply the phone's text size, and page one would overflow.
    textZoom: 100,
  });

  // In a folder of its own, a cancelled print that ends late cannot replace a newer PDF.
  const folder = new Directory(uri.replace(/\.pdf$/, ''));
  const pdf = new File(folder, fileName);
  folder.create();
  await new File(uri).move(pdf);

  return {
    share: () => shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
    discard: () => deleteIfThere(folder),
  };
}
