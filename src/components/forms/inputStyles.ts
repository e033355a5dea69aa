import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    minWidth: 0,
    paddingHorizontal: space.snug,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
  multiline: { minHeight: 96, paddingTop: space.snug, textAlignVertical: 'top' },
}));
