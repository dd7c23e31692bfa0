export const settings = {
  private: { title: 'Your diary is only on this phone', detail: 'No account, ads or analytics' },
  yourData: 'Your data',
  report: 'PDF for your doctor',
  about: 'Afterfork',
  version: 'version {{version}}',
  shortcuts: 'Widgets, voice and shortcuts',
  disclaimer:
    'Afterfork shows timing, not cause, and is not a diagnosis. See a doctor about blood, black or pale stool, weight loss, or any symptom that worries you or does not pass.',
  licences: {
    title: 'Licences',
    material: 'Type, icons and data',
    placeNames: 'Place names',
    libraries: 'Libraries',
  },
  privacy: {
    title: 'What stays private',
    stays: 'Stays on this phone',
    leaves: 'Leaves only if you choose',
    diary: {
      title: 'Your diary',
      detail:
        'Meals, movements and readings are stored only here. There is no account, no advertising and no analytics.',
    },
    backups: {
      title: 'No cloud backup',
      detail:
        'The diary is left out of iCloud and Google backups. If you lose the phone or delete the app, only a backup file of your own brings it back.',
    },
    photos: {
      title: 'Photos',
      detail:
        'Kept as smaller copies with no hidden data, outside your photo library. Stool photos stay covered until you tap them, and are never sent for reading.',
    },
    health: {
      title: 'Health data',
      detail:
        'If you allow it, steps, exercise, sleep and weight are read to show beside your diary. They are never changed, and never sent to our server.',
    },
    files: {
      title: 'PDFs, exports and backups',
      detail:
        'They go where you send them. They are not encrypted, so anyone who has the file can read it.',
    },
    place: {
      title: 'Record where you ate',
      detail: 'Sends a meal photo’s coordinates once, to get a place name.',
    },
    cloudPhoto: {
      title: 'Cloud photo reading',
      detail: 'Sends the one meal photo being read, to suggest its foods.',
    },
    reading: {
      title: 'Six-month reading',
      detail:
        'Asks every time, then sends a summary and 14 days of entries. Never photos, places, notes or health data.',
    },
    voice: {
      title: 'Voice',
      detail:
        'What you say to your phone’s assistant may go to Apple or Google, under their terms.',
    },
    server:
      'The three features that use our server are off until you switch them on. The server stores nothing. Delete everything, in Settings, removes the whole diary from this phone.',
  },
  language: { title: 'Language', system: 'System', en: 'English', ko: '한국어' },
};
