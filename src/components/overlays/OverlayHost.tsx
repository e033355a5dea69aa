import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOverlays } from './overlays';
import { SlipShield } from './SlipShield';
import { Coverable } from '../common/Coverable';

/** Draws the open overlays over `children`. Only the top layer can be reached. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const stack = useOverlays((state) => state.stack);
  return (
    <>
      <Coverable style={styles.app} isCovered={stack.length > 0}>
        {children}
      </Coverable>
      {stack.map(({ id, element }, place) => (
        <Coverable key={id} style={StyleSheet.absoluteFill} isCovered={place < stack.length - 1}>
          {element}
        </Coverable>
      ))}
      <SlipShield />
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
