import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Row } from './Stack';

/** A direction without a handler is disabled. */
export interface Paging {
  onEarlier: (() => void) | undefined;
  onLater: (() => void) | undefined;
}

interface Props extends Paging {
  /** Tells this pager's buttons from others on the screen. */
  subject: string;
  bare?: boolean;
}

export function Pager({ subject, bare, onEarlier, onLater }: Props): ReactElement {
  const label = (direction: 'earlier' | 'later'): string =>
    t('common.named', { label: subject, value: t(`common.${direction}`) });
  return (
    <Row gap={bare ? 'none' : 'sm'}>
      <IconButton
        bare={bare}
        repeats
        icon="chevron-back"
        label={label('earlier')}
        disabled={!onEarlier}
        onPress={() => onEarlier?.()}
      />
      <IconButton
        bare={bare}
        repeats
        icon="chevron-forward"
        label={label('later')}
        disabled={!onLater}
        onPress={() => onLater?.()}
      />
    </Row>
  );
}
