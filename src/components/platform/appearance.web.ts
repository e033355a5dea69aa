import type { Settings } from '@/domain/records/types';

export function applySystemAppearance(choice: Settings['theme'], pageColor: string): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  document.body.style.backgroundColor = pageColor;
}
