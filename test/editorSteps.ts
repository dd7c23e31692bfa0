import { screen } from '@testing-library/react-native';
import { tap, type } from './screens';

export const MEAL_TEXT = 'What did you eat or drink?';

/** The names on the editor's food chips. */
export function foodChips() {
  return screen
    .queryAllByRole('button', { name: /^Rename / })
    .map((chip) => chip.props.accessibilityLabel.replace('Rename ', ''));
}

/** In the meal editor or Stool Details. */
export async function pickTime(when: string) {
  await tap(/^Pick a date and time/);
  await type('Date and time', when);
}
