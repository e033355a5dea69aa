import type { ReactElement } from 'react';

import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Without the round background. */
  bare?: boolean;
}

export function IconButton({ icon, bare, style, ...touchable }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, !bare && styles.filled, style]} {...touchable}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    borderRadius: radius.round,
  },
  filled: { backgroundColor: colors.tint },
}));
