import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';

/** "2/3 this week · 🔥 9" */
export function ProgressLine({ text, streak }: { text: string; streak: number }): ReactElement {
  return (
    <Row wrap gap="none">
      <Text variant="caption" tone="secondary">
        {text}
      </Text>
      {streak > 0 && (
        <Row gap="none">
          <Text variant="caption" tone="secondary">
            {t('common.lineSeparator')}
          </Text>
          <Icon name="flame" size={13} tone="secondary" />
          <Text variant="caption" tone="secondary" style={styles.streak}>
            {streak}
          </Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ streak: { marginLeft: 2 } });
