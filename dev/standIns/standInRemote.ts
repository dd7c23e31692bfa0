import type { Locale } from '@/domain/food';
import { OfflineError } from '@/services/remote';
import type { RemoteServices } from '@/services/Services';
import { standInReading } from './standInReading';

const QUICK_MS = 700;
const READING_MS = 2500;

const PLACE_NAMES: Record<Locale, string> = { en: 'Corner café', ko: '골목 식당' };

const PHOTO_FOODS: Record<Locale, string[]> = {
  en: ['rice', 'fried egg', 'spinach', 'kimchi'],
  ko: ['밥', '계란후라이', '시금치', '김치'],
};

/** Answers as the server would, and sends nothing. */
export function standInRemote(): RemoteServices {
  return {
    place: {
      lookup: (_lat, _lng, { language, signal }) =>
        answerAfter(QUICK_MS, { name: PLACE_NAMES[language] }, signal),
    },
    reading: {
      run: ({ summary }, { language, signal }) =>
        answerAfter(READING_MS, { text: standInReading(summary, language) }, signal),
    },
    photoRead: {
      suggest: (_photo, { language, signal }) =>
        answerAfter(QUICK_MS, { foods: PHOTO_FOODS[language] }, signal),
    },
  };
}

/** Set the browser offline to see a failure. A phone has no `onLine`, and always gets an answer. */
function answerAfter<Reply>(delay: number, reply: Reply, signal: AbortSignal): Promise<Reply> {
  if (navigator.onLine === false) return Promise.reject(new OfflineError());
  return new Promise((resolve, reject) => {
    setTimeout(() => resolve(reply), delay);
    signal.addEventListener('abort', () => reject(new Error('The request was cancelled')));
  });
}
