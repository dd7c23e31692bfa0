export const entry = {
  slot: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' },
  followedBy: 'Type {{type}} · {{span}} later',
  nothingYet: 'Nothing yet',
  noFollower: 'None within 48 h',
  toDescribe: 'To describe',
  atPlace: 'at {{place}}',
  hasPhoto: 'has a photo',
};
