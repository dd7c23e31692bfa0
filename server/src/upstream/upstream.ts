import type { Locale } from '@/domain/food';

export interface Call {
  language: Locale;
  /** Aborts when the caller leaves or the time is up. */
  signal: AbortSignal;
}

/** Answers a request that has passed every check. */
export type Upstream<Sent, Reply> = (sent: Sent, call: Call) => Promise<Reply>;
