import type { ViewStyle } from 'react-native';

/** For a block of about this height. A device spends nothing on views that are scrolled away. */
export const idleOutOfView = (_height: number): ViewStyle | undefined => undefined;
