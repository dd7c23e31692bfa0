export const meals = {
  empty: {
    title: 'No meals yet — log your first',
    hint: 'Write it the way you would say it, like “two eggs on toast and a latte”.',
    action: 'Log a meal',
    private: 'Your diary stays on this phone',
    privateDetail: 'No account, ads or analytics.',
    backup: 'Backups are yours to make',
    backupDetail: 'There is no cloud copy. Make a backup in Settings now and then.',
    timing: 'It shows timing, not cause',
    timingDetail: 'See a doctor about symptoms that worry you.',
  },
  toDescribe_one: '{{count}} meal to describe',
  toDescribe_other: '{{count}} meals to describe',
  toDescribeDetail: 'Say what it was, so that its foods count',
};
