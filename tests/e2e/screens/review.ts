export const review = {
  week: ['/habits/week'],
  'monthly habit': ['/habits/extreme'],
  'daily habit': ['/habits/habit-1'],
};
