import type { Locale } from '@/domain/food';

export interface RemoteOptions {
  /** The interface language, which the answer comes in. */
  language: Locale;
  signal: AbortSignal;
}

/**
 * The server could not be reached, so the same request may work later. A refusal, a timeout and a
 * cancelled request all reject with some other error.
 */
export class OfflineError extends Error {
  override name = 'OfflineError';

  constructor(options?: ErrorOptions) {
    super('The server could not be reached', options);
  }
}
