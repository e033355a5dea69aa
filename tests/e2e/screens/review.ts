export const review = {
  week: ['/habits/week'],
  month: ['/habits/month'],
  year: ['/habits/year'],
  'monthly habit': ['/habits/extreme'],
  'daily habit': ['/habits/habit-1'],
  'habit by week': ['/habits/habit-0'],
};
