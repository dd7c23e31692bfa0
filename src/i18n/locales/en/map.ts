export const map = {
  view: { label: 'Show the Map as', list: 'List', chart: 'Chart' },
  order: { change: '{{order}}. Change the order', loose: 'Loose first', hard: 'Hard first' },
  average_one: 'Your average, {{count, number}} meal',
  average_other: 'Your average, {{count, number}} meals',
  unit: { loose: 'loose', hard: 'hard' },
  caution: {
    loose: 'What followed each food: timing, not cause.',
    hard: 'Timing, not cause. Badges are about loose stools.',
  },
  row: {
    loose: '{{loose}} of {{followed}} loose',
    hard: '{{hard}} hard',
    generic: 'generic word',
    typeCount: 'type {{type}}: {{times}}',
  },
  empty: {
    title: 'Log at least 5 meals of one food to see it here',
    hint: 'A meal counts once you log a movement within 48 hours of it.',
    list: '{{name}}: {{followed}} of {{needed}} for the List',
    chart: '{{name}}: {{followed}} of {{needed}} for the Chart',
  },
  chart: {
    caption: 'Eaten 5 times or more',
    foods_one: 'food',
    foods_other: 'foods',
    average: 'Your average {{percent}}',
    axes: 'Across: followed by a loose movement. Up: meals.',
    summary: 'Chart of foods by how often a loose movement followed. Your average is {{percent}}.',
    dot: '{{name}}, {{percent}} loose',
    choose: 'Which food?',
  },
  evidence: {
    caption_one: '{{loose}} of {{count}} followed meal',
    caption_other: '{{loose}} of {{count}} followed meals',
    unit: 'loose · your average {{percent}}',
    noneFollowed: 'No movement has followed it within 48 hours yet.',
    consistent: 'Consistent: more loose movements followed it than chance usually gives.',
    couldBeChance:
      'Could be chance: with this many movements, a gap like this often comes by luck.',
    fineSoFar: 'Loose movements followed it less often than your average.',
    noClearPattern: 'Loose movements followed it about as often as your average.',
    generic: 'No verdict: generic word. A fuller name, such as “soy sauce”, gets one.',
    tooFewMeals: 'It gets a verdict once a movement has followed 3 of its meals.',
    hard: 'A hard movement followed {{hard}} of {{followed}}.',
    looseDelay: 'The loose ones came about {{span}} later.',
    delay: 'The next movement came about {{span}} later.',
    together: 'Often eaten with {{name}}',
    shared: 'They shared {{shared}} of these {{followed}} meals.',
    without: 'Without it, {{loose}} of {{followed}} were followed by a loose movement.',
    tooFewApart: 'Meals without it are too few to tell apart.',
  },
  guide: {
    title: 'How to read this',
    dots: 'Each meal is paired with the first movement in the 48 hours after it. A food’s dots count those movements by type, from 1 (very hard) to 7 (watery). Types 6 and 7 are loose.',
    consistent:
      'Followed by a loose movement at least 15 points more often than your average, and by more than chance usually gives.',
    couldBeChance:
      'As far above your average, but on little evidence. Many ordinary foods land here for a while, so keep logging before you give one up.',
    fineSoFar:
      'At least 15 points below your average. It says nothing about hard movements, which each row counts apart.',
    noClearPattern: 'Close to your average.',
    generic: 'A word such as “sauce” could be anything.',
    limits:
      'Only the first movement after a meal counts, so anything slower goes unseen. Foods that you eat together share the same movements.',
  },
};
