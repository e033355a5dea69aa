import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { showToast } from '@/application/toasts';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { ExportButton } from '@/screens/settings/components/ExportButton';
import { eraseData } from '@/screens/settings/dataFlows';
import { importData } from '@/screens/settings/importFlow';
import { StorageError, type StorageFailure } from '@/services/repository/errors';
import { space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Layers } from './Layers';

type WayOut = 'retry' | 'export' | 'restore' | 'erase';

/** What each failure offers, its best hope first. An unknown fault may be damage that SQLite cannot see. */
const WAYS_OUT = {
  damaged: ['export', 'restore', 'retry', 'erase'],
  full: ['retry', 'erase'],
  openElsewhere: ['retry'],
  newerRelease: ['retry'],
  workerFailed: ['retry'],
  open: ['retry', 'restore', 'erase'],
  unknown: ['retry', 'export', 'restore'],
} satisfies Partial<Record<StorageFailure | 'unknown', WayOut[]>>;

function kindOf(error: unknown): keyof typeof WAYS_OUT {
  const isKnown = error instanceof StorageError && error.failure in WAYS_OUT;
  return isKnown ? (error.failure as keyof typeof WAYS_OUT) : 'unknown';
}

async function erase(): Promise<void> {
  const outcome = await eraseData();
  if (outcome)
    showToast({
      message: outcome.text,
      isError: outcome.kind === 'error',
      testID: `erase-${outcome.kind}`,
    });
}

export function FailureScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const styles = useStyles();
  const failure = kindOf(error);
  // The technical reason, for a bug report.
  const cause = error instanceof Error && error.message !== failure ? error.message : '';
  const actions = {
    // expo-sqlite starts its worker once in a page's life.
    retry: () => (failure === 'workerFailed' ? reloadAppAsync() : onRetry()),
    restore: () => importData(),
    erase,
  };

  return (
    <Layers>
      <SafeAreaView role="main" style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="alert-circle"
            title={t(`failure.${failure}.title`)}
            body={t(`failure.${failure}.body`)}
          >
            <Column gap="sm" style={styles.actions}>
              {WAYS_OUT[failure].map((way, place) => {
                const kind = place === 0 ? 'primary' : way === 'erase' ? 'plain' : 'secondary';
                const label = t(`failure.actions.${way}`);
                return way === 'export' ? (
                  <ExportButton key={way} kind={kind} label={label} />
                ) : (
                  <Button key={way} kind={kind} label={label} onPress={actions[way]} />
                );
              })}
            </Column>
            {cause ? (
              <Text variant="caption" tone="secondary" centered selectable>
                {cause}
              </Text>
            ) : null}
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    </Layers>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: space.lg },
  actions: { width: 320, maxWidth: '100%' },
}));
