import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { PaneContext, paneOf } from '@/components/layout/pane';
import { useWindowLayout } from '@/components/layout/useWindowLayout';
import { t } from '@/i18n';
import { useBack } from '@/screens/shared/useBack';
import { READABLE_WIDTH } from '@/theme/metrics';

import { DataGroup } from './components/DataGroup';
import { PreferencesGroup } from './components/PreferencesGroup';

export function SettingsScreen(): ReactElement {
  const onBack = useBack();
  const { contentWidth } = useWindowLayout();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <PaneContext value={paneOf(Math.min(contentWidth, READABLE_WIDTH))}>
        <Page isForm header={{ title: t('settings.title'), onBack }}>
          <PreferencesGroup />
          <DataGroup />
          <Text variant="caption" tone="secondary" centered>
            {t('settings.privacy')}
          </Text>
        </Page>
      </PaneContext>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
