import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { paperIn } from '@/domain/report/paper';
import type { Pdf } from '@/services/Printer';
import { phonePrinter } from './phonePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const printer = phonePrinter();

function print(html: string) {
  return printer.print({ html, paper: paperIn('KR'), fileName: 'Afterfork.pdf' });
}

async function sharedFile(pdf: Pdf) {
  await pdf.share();
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
    file.create({ intermediates: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('prints on the paper asked for, whatever the phone’s text size', async () => {
  await print('diary');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});

it('shares the PDF under its own name', async () => {
  const file = await sharedFile(await print('diary'));

  expect([file.name, await file.text()]).toEqual(['Afterfork.pdf', 'diary']);
});

it('keeps a PDF when another of the same name is discarded', async () => {
  const wanted = await print('wanted');
  (await print('cancelled')).discard();

  expect(await (await sharedFile(wanted)).text()).toBe('wanted');
});

it('leaves no PDF once cleared', async () => {
  const file = await sharedFile(await print('diary'));
  printer.clear();

  expect(file.exists).toBe(false);
});

it('can be cleared when there is nothing to remove', () => {
  printer.clear();

  expect(printer.clear).not.toThrow();
});
