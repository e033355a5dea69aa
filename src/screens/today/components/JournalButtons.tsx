import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useHasDreamOn } from '@/application/queries/dreams';
import { useJournal } from '@/application/store';
import { useCardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { addRecord } from '@/navigation/add/addActions';
import { TAB_ICONS } from '@/navigation/tabIcons';
import { space } from '@/theme/metrics';

import { useLastMoodText } from '../wording';

interface Props {
  tab: 'dreams' | 'mood';
  title: string;
  detail?: string;
}

function JournalButton({ tab, title, detail }: Props): ReactElement {
  return (
    <Touchable
      label={spoken(title, detail)}
      style={[useCardStyles().surface, styles.button]}
      onPress={() => addRecord(tab)}
    >
      <Icon name={TAB_ICONS[tab]} />
      <Text variant="label" maxScale={1.5} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** A phone's way to a dream and a mood. The row holds its room while it loads, so the chips stay put. */
export function JournalButtons(): ReactElement {
  const hasDream = useHasDreamOn(useJournal((state) => state.today));
  const lastMood = useLastMoodText();
  return (
    <Row style={styles.row}>
      {hasDream === false && <JournalButton tab="dreams" title={t('today.logDream')} />}
      {hasDream !== undefined && (
        <JournalButton tab="mood" title={t('today.logMood')} detail={lastMood} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  title: { flexShrink: 1 },
});
