import type { Diary } from '../Diary';

/** The screen's side of slow work. */
export interface Watcher {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

export class CancelledError extends Error {
  override name = 'CancelledError';
}

/**
 * Gives the call to await between steps. It lets the screen draw and take a tap, and throws once
 * the work is cancelled or the diary erased.
 */
export function stepper(diary: Diary, watcher: Watcher, stepCount: number): () => Promise<void> {
  const erasure = diary.untilErased();
  let stepsDone = 0;

  return async () => {
    stepsDone += 1;
    watcher.onProgress(stepsDone / stepCount);
    await letScreenDraw();
    if (watcher.signal.aborted || erasure.aborted) throw new CancelledError();
  };
}

export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
