import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { space } from '@/theme/metrics';

import { usePane } from './pane';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onBack?: () => void;
  actions?: ReactNode;
}

// The header never scrolls, so it must leave room for the page at any text size.
const MAX_SCALE = 1.3;

export function Header({ title, subtitle, icon, onBack, actions }: HeaderProps): ReactElement {
  return (
    <Row style={[styles.header, usePane().gutters]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      {icon && <Icon name={icon} size={24} />}
      <Column grow>
        <Text variant="title" role="heading" aria-level={1} numberOfLines={2} maxScale={MAX_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary" numberOfLines={2} maxScale={MAX_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 64, paddingVertical: space.sm } });
