export const TAB_ICONS = {
  today: 'sunny',
  dreams: 'moon',
  habits: 'checkmark-circle',
  mood: 'happy',
  values: 'compass',
} as const;
