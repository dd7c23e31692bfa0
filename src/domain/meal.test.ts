import { slotForHour } from './meal';

it.each([
  [3, 'snack'],
  [4, 'breakfast'],
  [10, 'breakfast'],
  [11, 'lunch'],
  [15, 'lunch'],
  [16, 'dinner'],
  [21, 'dinner'],
  [22, 'snack'],
])('takes a meal in hour %i as %s', (hour, slot) => {
  expect(slotForHour(hour)).toBe(slot);
});
