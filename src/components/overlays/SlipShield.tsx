import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressArea } from '../common/PressArea';
import { SLIP, useLastTap, type Tap } from '../common/slipGuard';
import { LEAVES_FOCUS_ALONE } from '../platform/focus';

const swallow = (): void => undefined;

/**
 * Lies unseen over the last tap while another would be a slip. Text fields, sliders and pickers
 * take their touches from the system, so the only way to guard them is to stand in front.
 */
export function SlipShield(): ReactElement | null {
  const tap = useLastTap((state) => state.tap);
  const [expired, setExpired] = useState<Tap>();
  useEffect(() => {
    const timer = setTimeout(() => setExpired(tap), SLIP.ms);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap || tap.repeats || tap === expired) return null;
  return (
    <View aria-hidden style={styles.layer}>
      <PressArea
        testID="slip-shield"
        accessible={false}
        tabIndex={-1}
        style={[styles.shield, { left: tap.x - SLIP.points, top: tap.y - SLIP.points }]}
        onPress={swallow}
        {...LEAVES_FOCUS_ALONE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, zIndex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: SLIP.points * 2,
    height: SLIP.points * 2,
    borderRadius: SLIP.points,
  },
});
