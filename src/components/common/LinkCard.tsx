import type { ReactElement } from 'react';

import { spoken } from '@/i18n/phrases';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { RowCard } from './RowCard';
import { Titles } from './Titles';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
}

export function LinkCard({ icon, title, subtitle, onPress }: Props): ReactElement {
  return (
    <RowCard label={spoken(title, subtitle)} onPress={onPress}>
      <IconDisc icon={icon} />
      <Titles title={title} subtitle={subtitle} />
      <Icon name="chevron-forward" tone="secondary" size={18} />
    </RowCard>
  );
}
