export const calendar = {
  monthPattern: 'MMMM y',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  backToToday: 'Back to today',
  shortType: 'T{{type}}',
  isToday: 'today',
  day: {
    worst: 'worst: type {{type}}',
    onlyMeals: 'meals only, no movement',
    nothing: 'nothing logged',
  },
  legend: {
    onlyMeals: 'Meals only',
    spoken:
      'A day takes the colour of its worst type, the one furthest from 4. Types 1 and 2 are hard, 3 to 5 normal, 6 and 7 loose.',
  },
  year: {
    open: 'Pick a month',
    pattern: 'y',
    previous: 'Previous year',
    next: 'Next year',
    spokenMonth: '{{month}}, days by worst type: {{hard}} hard, {{normal}} normal, {{loose}} loose',
  },
  addMovement: 'Add movement',
};
