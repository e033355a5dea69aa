import type { ReactElement } from 'react';

import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonKind = 'primary' | 'secondary' | 'danger' | 'plain';

interface Props extends Omit<TouchableProps, 'children'> {
  kind?: ButtonKind;
  icon?: IconName;
  /** Shown in place of the label, where the surroundings say the rest. */
  caption?: string;
}

export function Button({
  kind = 'primary',
  icon,
  caption,
  style,
  ...touchable
}: Props): ReactElement {
  const styles = useStyles();
  const tone = kind === 'primary' || kind === 'danger' ? 'onAccent' : 'accent';
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...touchable}>
      {icon && <Icon name={icon} tone={tone} />}
      <Text variant="label" tone={tone} centered style={styles.text}>
        {caption ?? touchable.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  secondary: { borderWidth: 1, borderColor: colors.accent },
  plain: { minHeight: 44, paddingHorizontal: space.sm },
}));
