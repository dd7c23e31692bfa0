export const habit = {
  range: { label: 'Range', days: '{{days}} d', all: 'All' },
  view: { label: 'Kind of chart', line: 'Line', ring: 'Ring' },
  daysLogged_one: '{{logged, number}} of {{count, number}} day logged',
  daysLogged_other: '{{logged, number}} of {{count, number}} days logged',
  aDay: 'a day',
  daysWithNone_one: '{{count, number}} day had meals and no movement.',
  daysWithNone_other: '{{count, number}} days had meals and no movement.',
  movements_one: 'movement',
  movements_other: 'movements',
  line: {
    dayPattern: 'd MMM',
    monthPattern: 'MMM y',
    gap: 'Not logged',
    dailyKey:
      'Each mark is a movement, and the line joins each day’s worst type. # is movements a day. Tap a day for its entries.',
    weeklyKey_one:
      'Each column is up to a week. The taller a mark, the larger that type’s share, and the line joins the commonest. # is movements a day.',
    weeklyKey_other:
      'Each column is up to {{count}} weeks. The taller a mark, the larger that type’s share, and the line joins the commonest. # is movements a day.',
    spoken:
      'Bristol types from {{first}} to {{last}}: {{hard}} hard, {{normal}} normal, {{loose}} loose',
    spokenGap_one: 'not logged on {{first}}',
    spokenGap_other: 'not logged from {{first}} to {{last}}',
  },
  ring: {
    normal: 'types 3–5',
    none: 'No movements',
    spoken: 'Ring of Bristol types: {{percent}} were types 3 to 5',
  },
  previousDay: 'Previous day',
  nextDay: 'Next day',
  empty: {
    title: 'Your habit will show here',
    hint: 'Log each movement, and this chart shows how often you go and which types you have.',
    action: 'Log a movement',
  },
  emptyRange: {
    title: 'Nothing logged in these {{days}} days',
    hint: 'Your last entry was on {{date}}.',
    action: 'Show the whole diary',
  },
};
