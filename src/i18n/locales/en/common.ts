export const common = {
  save: 'Save',
  delete: 'Delete',
  cancel: 'Cancel',
  close: 'Close',
  back: 'Back',
  dismiss: 'Dismiss',
  tryAgain: 'Try again',
  done: 'Done',
  addMeal: 'Add meal',
  saveFailed:
    'Couldn’t save, so your diary is unchanged. Check that the phone has free space, then try again.',
  timingNotCause:
    'This shows timing, not cause. See a doctor about symptoms that worry you or do not pass.',
  foodName: {
    label: 'Food name',
    blank: 'Write the name of a food.',
    tooLong: 'A food’s name can hold 80 characters.',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you changed has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
