import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

export function IconDisc({
  icon,
  size = TOUCH_TARGET,
}: {
  icon: IconName;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
}));
