import type { Printer } from '@/services/Printer';

/** Lays the report out in a hidden frame. Sharing opens the browser's print dialog, which saves PDFs. */
export function browserPrinter(): Printer {
  const frames = document.body.appendChild(document.createElement('div'));
  frames.hidden = true;

  return {
    async print({ html, fileName }) {
      const frame = document.createElement('iframe');
      frame.title = fileName;
      frame.srcdoc = html;
      await new Promise((resolve) => {
        frame.onload = resolve;
        frames.append(frame);
      });
      return { share: async () => frame.contentWindow?.print(), discard: () => frame.remove() };
    },
    freeBytes: () => Infinity,
    clear: () => frames.replaceChildren(),
  };
}
