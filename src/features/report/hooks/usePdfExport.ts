import { useEffect, useRef, useState } from 'react';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { makePdf, type MadePdf, type PdfProgress, type PdfRequest } from '../pdf/makePdf';
import { PdfFailure, type PdfProblem } from '../pdf/PdfFailure';

export type ExportState =
  | { step: 'idle' }
  | { step: 'making'; progress?: PdfProgress }
  | { step: 'sharing' | 'ready'; made: MadePdf }
  | { step: 'failed'; problem: PdfProblem | 'notShared' };

interface PdfExport {
  state: ExportState;
  /** Makes the PDF, unless it is ready, and opens the share sheet. */
  start: () => Promise<void>;
  cancel: () => void;
}

/** The work ends with the component, so a share sheet never opens over another screen. */
export function usePdfExport(request: PdfRequest): PdfExport {
  const diary = useDiary();
  const services = useServices();
  const [state, setState] = useState<ExportState>({ step: 'idle' });
  const work = useRef<AbortController>(undefined);

  useEffect(() => () => work.current?.abort(), []);

  async function make(): Promise<MadePdf | undefined> {
    work.current?.abort();
    work.current = new AbortController();
    const { signal } = work.current;
    const show = (next: ExportState): void => {
      if (!signal.aborted) setState(next);
    };
    const onProgress = (progress: PdfProgress): void => show({ step: 'making', progress });

    show({ step: 'making' });
    // Reading years of diary holds the thread, so the progress bar is drawn first.
    await new Promise((resolve) => setTimeout(resolve));
    try {
      const made = await makePdf(request, { diary, services, signal, onProgress });
      if (!made) show({ step: 'idle' });
      return made;
    } catch (error) {
      show({ step: 'failed', problem: error instanceof PdfFailure ? error.problem : 'failed' });
      return undefined;
    }
  }

  async function start(): Promise<void> {
    const made = state.step === 'ready' ? state.made : await make();
    if (!made) return;
    setState({ step: 'sharing', made });
    try {
      await made.pdf.share();
      setState({ step: 'ready', made });
    } catch {
      setState({ step: 'failed', problem: 'notShared' });
    }
  }

  function cancel(): void {
    work.current?.abort();
    setState({ step: 'idle' });
  }

  return { state, start, cancel };
}
