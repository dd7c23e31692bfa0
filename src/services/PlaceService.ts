import type { PlaceReply } from '@/domain/remote/endpoints';
import type { RemoteOptions } from './remote';

export interface PlaceService {
  /** Rejects with `OfflineError` when the lookup is worth queueing. */
  lookup(lat: number, lng: number, options: RemoteOptions): Promise<PlaceReply>;
}
