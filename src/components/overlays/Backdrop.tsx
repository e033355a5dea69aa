import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/theme';

import { Appear } from './Appear';
import { PressArea } from '../common/PressArea';
import { useCloseKey } from '../platform/useCloseKey';

/** Closes its overlay on a tap outside it, the back button or Escape. Screen readers use the overlay's own buttons. */
export function Backdrop({
  onClose,
  isDimmed = true,
}: {
  onClose(): void;
  isDimmed?: boolean;
}): ReactElement {
  const { scrim } = usePalette();
  useCloseKey(onClose);
  return (
    <Appear style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: scrim }]} aria-hidden>
      <PressArea
        style={StyleSheet.absoluteFill}
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
      />
    </Appear>
  );
}
