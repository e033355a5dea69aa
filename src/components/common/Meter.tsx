import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

/** A thin bar filled to `share`, from 0 to 1. The text beside it carries the figure. */
export function Meter({ share, color }: { share: number; color?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${Math.min(1, share) * 100}%` },
          color !== undefined && { backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.tint },
  fill: { height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
}));
