export const suggestions = {
  inSlot: {
    breakfast: 'Often at breakfast',
    lunch: 'Often at lunch',
    dinner: 'Often at dinner',
    snack: 'Often as a snack',
  },
  more: 'Anything else?',
  completions: 'From your foods',
  add: 'Add {{name}}',
  complete: 'Complete to {{name}}',
  none: 'Nothing more to suggest',
  again: {
    title: 'Log again',
    times_one: 'Once',
    times_other: '{{count}} times',
    fill: 'Start from {{text}}',
    log: 'Log',
    logLabel: 'Log again: {{text}}',
  },
};
