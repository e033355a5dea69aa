import type { View } from 'react-native';

export function reveal(field: View): void {
  (field as unknown as HTMLElement).scrollIntoView({ block: 'nearest' });
}
