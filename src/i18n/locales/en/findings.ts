/**
 * The sentences of the reading that is worked out on the phone. Its counts are of movements, so
 * none says "times": a food eaten three times may have come before only two.
 */
export const findings = {
  band: { hard: 'hard', normal: 'normal', loose: 'loose' },
  list: '{{rest}} and {{last}}',
  moreFoods: '{{named}} and {{number}} other foods',
  counted: '{{food}} ({{number}} movements)',
  countedEach: '{{food}} ({{number}} movements each)',
  matching: 'Each meal is matched with the first movement in the next 48 hours.',
  delay: {
    within_one: 'within an hour',
    within_other: 'within {{count}} hours',
    about_one: 'about an hour later',
    about_other: 'about {{count}} hours later',
    between: '{{least}} to {{most}} hours later',
  },
  overview: {
    onDay: 'This covers {{meals}} and {{movements}} on {{first}}.',
    overDays: 'This covers {{meals}} and {{movements}}, from {{first}} to {{last}}.',
    meals_zero: 'no meals',
    meals_one: '1 meal',
    meals_other: '{{count}} meals',
    movements_zero: 'no movements',
    movements_one: '1 movement',
    movements_other: '{{count}} movements',
    onlyMovement: 'The movement was {{band}}.',
    allAlike: 'Every movement was {{band}}.',
    mixed: 'Of the movements, {{bands}}.',
    inBand_one: '1 was {{band}}',
    inBand_other: '{{count}} were {{band}}',
    daysWithNone_one: 'One day had meals but no movement.',
    daysWithNone_other: 'There were {{count}} days with meals but no movement.',
    runWithNone: 'There were {{run}} days in a row with meals but no movement.',
    daysAndRunWithNone:
      'There were {{days}} days with meals but no movement, up to {{run}} in a row.',
    symptoms: 'You noted {{symptoms}}.',
    commonestSymptoms: 'You noted {{symptoms}}, among other symptoms.',
    incomplete: 'incomplete emptying',
    wokeMe: 'being woken',
  },
  tooLittle: {
    heading: 'Too little to go on',
    followed_zero: 'There is no such movement here.',
    followed_one: 'There is only one such movement here.',
    followed_other: 'There are only {{count}} such movements here.',
    needed: 'It takes at least {{minimum}} to compare foods, so this reading names none.',
  },
  before: {
    noBadMovement: 'No movement was loose or hard, so there is nothing to trace back.',
    standout: {
      both: 'Both movements that followed {{foods}} were {{band}}, {{delay}}.',
      all: 'All {{total}} movements that followed {{foods}} were {{band}}, {{delay}}.',
      some: 'Of the {{total}} movements that followed {{foods}}, {{number}} were {{band}}, {{delay}}.',
    },
    otherwise_zero: 'Of the {{total}} that followed other meals, none was {{band}}.',
    otherwise_one: 'Of the {{total}} that followed other meals, 1 was {{band}}.',
    otherwise_other: 'Of the {{total}} that followed other meals, {{count}} were {{band}}.',
    onlyOther: 'The one that followed other meals was not {{band}}.',
    together: 'These foods came before the same movements, so they can’t be told apart yet.',
    once: 'Before the {{band}} movement on {{day}}, you had {{foods}}. Once is not a pattern.',
    onceOfSeveral:
      'Only one {{band}} movement, on {{day}}, was the next after a meal here. Before it you had {{foods}}. Once is not a pattern.',
    noFoods: 'No {{band}} movement is matched with a food that these entries name.',
    afterEverything:
      'Whatever you had, the next movement was {{band}}, so no food stands out from the rest.',
    scattered: 'No food stands out before the {{band}} movements.',
    onlyBefore:
      'A {{band}} one followed {{foods}}, but a food needs more than one to make a pattern.',
  },
  notBefore: {
    foods: 'The next movement was always normal after {{foods}}.',
    none: 'No food has a long enough clean record yet.',
    noNormal: 'No movement was normal, so there are no good days to compare with yet.',
  },
  tryNext: {
    logMore: 'Log each meal and each movement for a few more days, then run this again.',
    leaveOut:
      'This is little to go on, and could be chance. See whether the Map agrees about {{food}}. If it is a food you can do without, skip it for a few days and compare.',
    separate:
      'This is little to go on, and could be chance. If {{foods}} are foods you can do without, have them a few days apart and see what follows each.',
    noLead:
      'These entries give no reason to drop any one food. Keep logging: the Map uses your whole diary, and can show what a few days can’t.',
    carryOn:
      'Nothing here points to a food to change. Keep logging, so that if a bad day comes you have these to compare it with.',
    logDrinks: 'There are no drinks here, so log those too for a fuller picture.',
    describe_one: 'One meal is still only a photo. Describe it, and its foods will count.',
    describe_other:
      'There are {{count}} meals that are still only photos. Describe them, and their foods will count.',
  },
  doctor: {
    signs: 'You logged {{signs}}. Please tell a doctor, even if it has passed.',
    blood: 'blood',
    colour: '{{colour}} stool',
    longRun:
      'No movement is logged for {{run}} days in a row. If there was none, that is worth telling a doctor. Settings has a PDF to take along.',
    mostlyBad:
      'If your movements stay this {{band}}, that is worth telling a doctor. Settings has a PDF to take along.',
  },
};
