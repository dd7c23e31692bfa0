import type { verdict as english } from '../en/verdict';

export const verdict: typeof english = {
  standing: {
    oftenLoose: '묽은 변 잦음',
    fineSoFar: '지금까지 괜찮음',
    noClearPattern: '뚜렷한 경향 없음',
    generic: '판정 없음',
    tooFewMeals: '기록 부족',
  },
  evidence: { consistent: '꾸준한 경향', couldBeChance: '우연일 수 있음' },
};
