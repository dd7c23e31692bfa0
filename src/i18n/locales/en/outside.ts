export const outside = {
  widget: {
    stoolTitle: 'Tap a type',
    drinkTitle: 'Tap to log',
    noDrink: 'Add a drink',
    logged: 'Logged',
    failed: 'Couldn’t save',
  },
  inbox: {
    bad_one:
      'One entry from a widget or your voice was damaged or dated in the future, so it was set aside. Please log it again.',
    bad_other:
      '{{count}} entries from a widget or your voice were damaged or dated in the future, so they were set aside. Please log them again.',
    unsaved:
      'An entry from a widget or your voice is not in your diary yet. It is kept for next time. Check that the phone has free space.',
  },
  headings: { widgets: 'Widgets', voice: 'Voice', camera: 'Photograph now, describe later' },
  preview: 'A picture of the two widgets: types 1 to 7, and your top drink',
  ios: {
    widgets: {
      steps: [
        'Touch and hold an empty spot on the Home Screen.',
        'Tap + or Edit, then find Afterfork among the widgets.',
        'Add a widget. One tap on it saves an entry, without opening the app.',
      ],
      note: 'Widgets need iOS 17. They show no history. The drink is your favourite, or else the one that you log most.',
    },
    voice: {
      phrases: [
        { say: 'Log a meal in Afterfork', result: 'Siri asks what you had.' },
        { say: 'Log a bathroom visit in Afterfork', result: 'Siri asks for the type.' },
        { say: 'Log Type 4 in Afterfork', result: 'Siri saves it straight away.' },
      ],
      note: 'These work with the app closed, when Siri is set to English. Siri may send what you say to Apple.',
    },
    camera: {
      steps: [
        'In the iPhone’s Settings, open Action Button.',
        'Choose Shortcut, then Afterfork, then “Photograph a meal”.',
        'Hold the button at the table. The photo waits in Meals until you describe it.',
      ],
      note: 'With no Action button, find it in the Shortcuts app and add it to the Home Screen.',
    },
  },
  android: {
    widgets: {
      steps: [
        'Touch and hold an empty spot on the home screen.',
        'Tap Widgets, and find Afterfork.',
        'Drag a widget into place. One tap on it saves an entry, without opening the app.',
      ],
      note: 'Widgets show no history. The drink is your favourite, or else the one that you log most. Other apps can see what a widget shows.',
    },
    voice: {
      phrases: [
        { say: 'Log toast in Afterfork', result: 'The meal opens filled in, for you to save.' },
      ],
      note: 'This works with Google Assistant in English, and may not with Gemini. Android cannot save by voice without opening the app. The assistant may send what you say to Google.',
    },
    camera: {
      steps: [
        'Touch and hold the Afterfork icon.',
        'Drag “Meal photo” onto the home screen.',
        'Tap it at the table. The photo waits in Meals until you describe it.',
      ],
      note: 'The same menu has shortcuts to add a meal and to log a type. Some phones can put a shortcut on a side button or a gesture.',
    },
  },
};
