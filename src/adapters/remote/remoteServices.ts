import {
  ANSWER_TIME_LIMIT,
  PHOTO_ENDPOINT,
  PLACE_ENDPOINT,
  READING_ENDPOINT,
  type Endpoint,
} from '@/domain/remote/endpoints';
import type { PhotoReadService } from '@/services/PhotoReadService';
import type { PlaceService } from '@/services/PlaceService';
import type { ReadingService } from '@/services/ReadingService';
import { OfflineError, type RemoteOptions } from '@/services/remote';

interface HttpServices {
  place: PlaceService;
  reading: ReadingService;
  photoRead: PhotoReadService;
}

export function remoteServices(serverUrl: string): HttpServices {
  const base = serverUrl.trim().replace(/\/+$/, '');
  return {
    place: { lookup: (lat, lng, options) => post(base, PLACE_ENDPOINT, { lat, lng }, options) },
    reading: { run: (payload, options) => post(base, READING_ENDPOINT, payload, options) },
    photoRead: { suggest: (photo, options) => post(base, PHOTO_ENDPOINT, { photo }, options) },
  };
}

async function post<Sent, Reply>(
  base: string,
  { path, request, reply }: Endpoint<Sent, Reply>,
  sent: Sent,
  options: RemoteOptions,
): Promise<Reply> {
  // The server would refuse a field that is not allowed, but only after it had left the phone.
  const body = JSON.stringify(request.validateSync(sent, { strict: true }));
  const headers = { 'Content-Type': 'application/json', 'Accept-Language': options.language };

  // Expo's AbortSignal.timeout cannot be cleared, and would run on after every answer.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), ANSWER_TIME_LIMIT);
  const signal = AbortSignal.any([options.signal, deadline.signal]);
  try {
    const init: RequestInit = { method: 'POST', headers, body, signal, credentials: 'omit' };
    const response = await fetch(base + path, init).catch((cause: unknown) => {
      // Expo's fetch rejects with one kind of error for everything, so only the signal can tell.
      throw signal.aborted ? cause : new OfflineError({ cause });
    });
    if (!response.ok) throw new Error(`The server answered ${path} with ${response.status}`);
    return reply.validateSync(await response.json(), { strict: true });
  } finally {
    clearTimeout(timer);
  }
}
