import type { Locale } from '@/domain/food';
import type { SentFoodStat, SentSummary } from '@/domain/remote/readingPayload';

interface Phrases {
  food: (stat: SentFoodStat) => string;
  average: (allMeals: SentSummary['allMeals']) => string;
  noFood: string;
  standIn: string;
}

const PHRASES: Record<Locale, Phrases> = {
  en: {
    food: ({ name, loose, followed }) =>
      `A loose movement followed ${loose} of ${followed} meals with ${name}.`,
    average: ({ loose, followed }) => `Across all your meals, it was ${loose} of ${followed}.`,
    noFood: 'The summary names no such food.',
    standIn:
      'This reading comes from the preview’s stand-in, not from a model, and nothing was sent. A real one suggests one small thing to try here.',
  },
  ko: {
    food: ({ name, loose, followed }) =>
      `${name} 식사 ${followed}번 중 ${loose}번은 묽은 변이 뒤따랐어요.`,
    average: ({ loose, followed }) => `전체 식사로는 ${followed}번 중 ${loose}번이었어요.`,
    noFood: '요약에는 해당하는 음식이 없어요.',
    standIn:
      '이 해설은 모델이 아니라 미리보기용 대역이 쓴 것이고, 아무것도 보내지 않았어요. 실제 해설은 여기에서 해 볼 만한 일 한 가지를 제안해요.',
  },
};

/** Three paragraphs, as the server gives, with the diary's own figures. */
export function standInReading({ foods, allMeals }: SentSummary, language: Locale): string {
  const phrases = PHRASES[language];
  const about = (stats: SentFoodStat[]): string =>
    stats.map(phrases.food).join(' ') || phrases.noFood;
  const oftenLoose = foods.filter(({ standing }) => standing === 'oftenLoose');
  const others = foods.filter(({ standing }) => !['oftenLoose', 'generic'].includes(standing));

  return [
    `${about(oftenLoose.slice(0, 2))} ${phrases.average(allMeals)}`,
    about(others.slice(-2)),
    phrases.standIn,
  ].join('\n\n');
}
