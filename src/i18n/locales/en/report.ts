/** The screen's words. The PDF is always English, so its own stand in its templates. */
export const report = {
  period: 'Period',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count, number}} days',
  preset: { twoWeeks: '14 d', month: '30 d', threeMonths: '90 d', all: 'All', custom: 'Custom' },
  end: { first: 'First day', last: 'Last day' },
  fault: {
    backwards: 'The first day is after the last. Change one of them.',
    tooManyYears: 'A PDF can cover {{limit}} years. Pick a later first day.',
  },
  contents: 'In the PDF',
  format: 'English · {{paper}}',
  movementCount_one: '{{count}} movement',
  movementCount_other: '{{count, number}} movements',
  mealCount_one: '{{count}} meal',
  mealCount_other: '{{count, number}} meals',
  outline: 'One page of figures, then every entry with its notes and place, oldest first.',
  include: 'Include',
  photos: { meal: 'Meal photos', movement: 'Stool photos' },
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count, number}} photos',
  privacy: 'The PDF is made on this phone, and goes only where you send it.',
  emptyDiary: {
    title: 'Nothing to put in a PDF yet',
    hint: 'Log meals and bowel movements for a few days, then come back.',
  },
  emptyPeriod: {
    title: 'Nothing was logged on these days',
    hint: 'Pick other dates to make a PDF.',
    action: 'Use the whole diary',
  },
  make: 'Make PDF',
  share: 'Share PDF',
  addingPhoto: 'Adding photo {{number, number}} of {{total, number}}',
  layingOut: 'Laying out the pages',
  missingPhotos_one: '{{count}} photo couldn’t be read. The PDF marks its place.',
  missingPhotos_other: '{{count, number}} photos couldn’t be read. The PDF marks their places.',
  problem: {
    tooManyPhotos:
      'A PDF can hold {{limit, number}} photos. Pick a shorter period, or leave photos out.',
    tooLong: 'That is too much for one PDF. Pick a shorter period.',
    noSpace: 'The phone has no room for the PDF. Free some space, then try again.',
    timedOut:
      'The PDF took too long. Pick a shorter period or leave photos out, and keep the app open.',
    failed: 'Couldn’t make the PDF. Try again, or pick a shorter period.',
    notShared: 'Couldn’t open the share sheet. Try again.',
  },
};
