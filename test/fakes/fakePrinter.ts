import type { Pdf, PrintJob } from '@/services/Printer';

/** Keeps what was printed and shared, and can go wrong in each way that a phone's printing does. */
export function fakePrinter() {
  const files = new Set<PrintJob>();
  const shareSheet = jest.fn<Promise<void>, [PrintJob]>().mockResolvedValue();
  let freeBytes = Infinity;
  let layOut = async () => {};

  async function print(job: PrintJob): Promise<Pdf> {
    await layOut();
    if (freeBytes === 0) throw new Error('Error occurred while saving the PDF');
    files.add(job);
    return { share: () => shareSheet(job), discard: () => void files.delete(job) };
  }

  /** Makes printing hang, and gives the way to let it end. */
  function stall() {
    let finish = () => {};
    const finished = new Promise<void>((resolve) => (finish = resolve));
    layOut = () => finished;
    return finish;
  }

  return {
    print,
    freeBytes: () => freeBytes,
    clear: () => files.clear(),
    files,
    shareSheet,
    shared: () => shareSheet.mock.calls.map(([job]) => job),
    stall,
    fillDisk: () => void (freeBytes = 0),
    breakDown: () => void (layOut = () => Promise.reject(new Error('The page did not load'))),
  };
}
