import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from './overlays';
import { outOfReach } from '../platform/concealment';

/** Draws the open overlays over `children`. Only the top layer can be reached. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const stack = useOverlays((state) => state.stack);
  return (
    <>
      <View style={styles.app} collapsable={false} {...outOfReach(stack.length > 0)}>
        {children}
      </View>
      {stack.map(({ id, element }, place) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          {...outOfReach(place < stack.length - 1)}
        >
          {element}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
