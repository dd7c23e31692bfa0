import { useEffect, useRef, useState } from 'react';
import { CancelledError, letScreenDraw, type Watcher } from '@/diary/slowWork';

type WorkState<Result, Progress> =
  | { step: 'idle' }
  | { step: 'working'; progress?: Progress }
  | { step: 'done'; result: Result }
  | { step: 'failed'; error: unknown };

export interface SlowWork<Result, Progress = number> {
  state: WorkState<Result, Progress>;
  start: () => void;
  cancel: () => void;
}

/** Runs `work` once at a time. Leaving the screen cancels it. */
export function useSlowWork<Result, Progress = number>(
  work: (watcher: Watcher<Progress>) => Promise<Result>,
): SlowWork<Result, Progress> {
  const [state, setState] = useState<WorkState<Result, Progress>>({ step: 'idle' });
  const running = useRef<AbortController>(undefined);

  useEffect(() => () => running.current?.abort(), []);

  async function start(): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (progress: Progress): void => setState({ step: 'working', progress });

    setState({ step: 'working' });
    // Reading years of diary holds the thread, so the progress bar is drawn first.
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
