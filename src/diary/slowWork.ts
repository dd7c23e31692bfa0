import type { Diary } from './Diary';

/** The screen's side of slow work. Progress as a number is the share done, from 0 to 1. */
export interface Watcher<Progress = number> {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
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
