import type { PhotoReply } from '@/domain/remote/endpoints';
import type { RemoteOptions } from './remote';

export interface PhotoReadService {
  /**
   * `photo` is a JPEG of at most `PHOTO_BYTE_LIMIT` in base64, with no `data:` prefix. It is sent
   * as given, so the caller leaves its metadata out.
   */
  suggest(photo: string, options: RemoteOptions): Promise<PhotoReply>;
}
