export const settings = {
  private: { title: 'Your diary is only on this phone', detail: 'No account, ads or analytics' },
  yourData: 'Your data',
  report: 'PDF for your doctor',
  about: 'Afterfork',
  version: 'version {{version}}',
  shortcuts: 'Widgets, voice and shortcuts',
  disclaimer:
    'Afterfork shows timing, not cause, and is not a diagnosis. See a doctor about blood, black or pale stool, weight loss, or any symptom that worries you or does not pass.',
  licences: { title: 'Licences' },
  language: { title: 'Language', system: 'System', en: 'English', ko: '한국어' },
};
