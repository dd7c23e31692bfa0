import { findings } from './findings';

export const reading = {
  findings,
  scopeLabel: 'What to read',
  scope: { last30: 'Last 30 entries', sixMonths: '6 months' },
  where: {
    last30: 'Worked out on this phone. Nothing is sent.',
    sixMonths: 'Written by a private cloud model. You see what is sent, and agree first.',
  },
  obstacle: {
    noEntries: 'There is nothing to read until you log a meal or a movement.',
    noRecentEntries: 'There are no entries in the last six months.',
    noServer: 'This build of Afterfork has no server, so it can’t read six months.',
    switchedOff: 'The six-month reading sends data, so it is off until you switch it on.',
  },
  openSettings: 'Open Settings',
  run: 'Run reading',
  running: 'Reading…',
  runningHint: 'This can take up to 30 seconds. You can look around meanwhile.',
  ready: 'Your reading is ready',
  failed: 'Couldn’t read now',
  failedHint: 'Check your connection, or try again later. Earlier readings are kept.',
  question: {
    before: 'Before bad days',
    notBefore: 'Not before them',
    tryNext: 'What to try next',
  },
  entries_one: '{{count}} entry',
  entries_other: '{{count}} entries',
  source: {
    last30: 'Worked out on this phone',
    sixMonths: 'Written by a model, which can be wrong',
  },
  covered: 'What was read',
  sixMonthsCovered: 'A summary of {{first}} to {{last}}, and any entries of the last 14 days.',
  disclaimer:
    'This is not a diagnosis. It shows timing, not cause. See a doctor about symptoms that worry you.',
  deleteLabel: 'Delete the reading of {{when}}',
  deleteQuestion: {
    title: 'Delete this reading?',
    message: 'Your meals and movements stay as they are.',
    confirm: 'Delete',
    cancel: 'Cancel',
  },
  empty: {
    title: 'Your diary, in plain words',
    hint: 'A reading says what came before bad days, what did not, and what to try next. It runs only when you ask.',
  },
  consent: {
    title: 'Send this for a reading?',
    where: 'It goes to a private cloud model through Afterfork’s server, which stores nothing.',
    summary_one: 'A summary of {{count}} logged day',
    summary_other: 'A summary of {{count}} logged days',
    summaryDetail: 'Counts by type and symptom, and figures for up to 10 foods',
    entries_one: '{{count}} entry from the last 14 days',
    entries_other: '{{count}} entries from the last 14 days',
    entriesDetail: 'Times, food names, types, colours and listed symptoms',
    kept: 'Not included',
    keptDetail:
      'Photos, places, health data, notes and your meals’ full text. A food that Afterfork doesn’t know goes as a number.',
    show: 'Show exactly what is sent',
    hide: 'Hide what is sent',
    agree: 'Agree and send',
  },
};
