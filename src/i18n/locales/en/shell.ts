export const shell = {
  tabs: {
    meals: 'Meals',
    stool: 'Stool',
    patterns: 'Patterns',
    calendar: 'Calendar',
    settings: 'Settings',
  },
  patterns: { map: 'Map', habit: 'Habit', reading: 'Reading' },
  unopened: {
    title: 'Your diary couldn’t be opened',
    hint: 'Nothing was changed or removed. Check that the phone has free space, then try again. Don’t uninstall Afterfork: that deletes the diary.',
  },
  newer: {
    title: 'This diary is from a newer Afterfork',
    hint: 'Update the app to open it. Nothing was changed or removed.',
  },
  crashed: {
    title: 'This screen couldn’t be drawn',
    hint: 'Everything that you saved is still in your diary.',
  },
  badLink: {
    title: 'This link doesn’t lead anywhere',
    hint: 'Nothing was saved or changed.',
    action: 'Open my diary',
  },
};
