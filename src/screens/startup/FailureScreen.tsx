import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

interface Props {
  title: string;
  body: string;
  /** The technical reason, for a bug report. */
  cause?: string;
  onRetry(): void;
}

export function FailureScreen({ title, body, cause, onRetry }: Props): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert-circle" title={title} body={body}>
          {cause ? (
            <Text variant="caption" tone="secondary" centered selectable>
              {cause}
            </Text>
          ) : null}
          <Button label={t('errors.retry')} onPress={() => onRetry()} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.lg },
}));
