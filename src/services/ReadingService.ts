import type { ReadingReply } from '@/domain/remote/endpoints';
import type { ReadingPayload } from '@/domain/remote/readingPayload';
import type { RemoteOptions } from './remote';

export interface ReadingService {
  /** Resolves only with a whole reading: a refusal or a cut-off answer rejects. */
  run(payload: ReadingPayload, options: RemoteOptions): Promise<ReadingReply>;
}
