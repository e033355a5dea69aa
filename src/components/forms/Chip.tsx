import type { ReactElement } from 'react';

import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  text: string;
  icon?: IconName;
  isFilled?: boolean;
}

export function Chip({ text, icon, isFilled, ...touchable }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.chip, isFilled && styles.filled]} {...touchable}>
      {icon && <Icon name={icon} size={16} tone={isFilled ? 'onAccent' : 'accent'} />}
      <Text variant="label" tone={isFilled ? 'onAccent' : 'text'} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.snug,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flexShrink: 1 },
}));
