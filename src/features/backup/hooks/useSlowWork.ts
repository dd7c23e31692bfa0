import { useEffect, useRef, useState } from 'react';
import { CancelledError, letScreenDraw, type Watcher } from '@/diary/backup/slowWork';

export type WorkState<Result> =
  | { step: 'idle' }
  | { step: 'working'; share: number }
  | { step: 'done'; result: Result }
  | { step: 'failed'; error: unknown };

export interface SlowWork<Result> {
  state: WorkState<Result>;
  start: () => void;
  cancel: () => void;
}

/** Runs `work` once at a time. Leaving the screen cancels it. */
export function useSlowWork<Result>(work: (watcher: Watcher) => Promise<Result>): SlowWork<Result> {
  const [state, setState] = useState<WorkState<Result>>({ step: 'idle' });
  const running = useRef<AbortController>(undefined);

  useEffect(() => () => running.current?.abort(), []);

  async function start(): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (share: number): void => setState({ step: 'working', share });

    onProgress(0);
    await letScreenDraw();
    await work({ signal, onProgress }).then(
      (result) => setState({ step: 'done', result }),
      (error: unknown) =>
        setState(error instanceof CancelledError ? { step: 'idle' } : { step: 'failed', error }),
    );
    running.current = undefined;
  }

  return { state, start, cancel: () => running.current?.abort() };
}
