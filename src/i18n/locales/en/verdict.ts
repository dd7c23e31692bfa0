export const verdict = {
  standing: {
    oftenLoose: 'often loose',
    fineSoFar: 'fine so far',
    noClearPattern: 'no clear pattern',
    generic: 'no verdict',
    tooFewMeals: 'too few meals yet',
  },
  evidence: { consistent: 'consistent', couldBeChance: 'could be chance' },
};
