import { requireOptionalNativeModule } from 'expo';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface WindowControls {
  topInset(): Promise<number>;
}

/**
 * From iPadOS 26 a window has controls in its top corner, which the safe area leaves out. This
 * lowers the top inset to clear them, as measured by `modules/window-controls` where that exists.
 */
export function ClearOfWindowControls({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [belowControls, setBelowControls] = useState(0);
  useEffect(() => {
    const controls = requireOptionalNativeModule<WindowControls>('WindowControls');
    void controls?.topInset().then(setBelowControls);
  }, [width, height, insets.top]);
  return (
    <SafeAreaInsetsContext value={{ ...insets, top: Math.max(insets.top, belowControls) }}>
      {children}
    </SafeAreaInsetsContext>
  );
}
