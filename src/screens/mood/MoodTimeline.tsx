import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMoodTimeline } from '@/application/queries/mood';
import { useJournal } from '@/application/store';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { PickerField } from '@/components/forms/PickerField';
import { ListPage } from '@/components/layout/Page';
import { isIsoDate, toDay, toIsoDate, type IsoDate } from '@/domain/calendar';
import { dateOf } from '@/domain/datetime';
import { t } from '@/i18n';
import { dayHeading } from '@/i18n/dates';
import { useIsTabEmpty } from '@/navigation/add/useIsTabEmpty';
import { TAB_ICONS } from '@/navigation/tabIcons';
import { OverviewButton } from '@/screens/shared/OverviewButton';
import { TabEmptyState } from '@/screens/shared/TabEmptyState';
import { useGrowingLimit } from '@/screens/shared/useGrowingLimit';
import { space } from '@/theme/metrics';

import { MoodRow } from './components/MoodRow';

export function MoodTimeline(): ReactElement {
  const today = useJournal((state) => state.today);
  const isEmpty = useIsTabEmpty('mood');
  const [limit, readMore] = useGrowingLimit();
  const [upTo, setUpTo] = useState<IsoDate>();
  const isJumping = upTo !== undefined;
  const entries = useMoodTimeline(limit, isJumping && isIsoDate(upTo) ? toDay(upTo) : undefined);

  const actions = isEmpty === false && (
    <>
      <IconButton
        icon={isJumping ? 'close' : 'calendar-outline'}
        label={t(isJumping ? 'mood.backToLatest' : 'mood.goToDate')}
        onPress={() => setUpTo(isJumping ? undefined : toIsoDate(today))}
      />
      <OverviewButton tab="mood" icon="stats-chart" label={t('mood.history')} />
    </>
  );
  const empty =
    isJumping && !isEmpty ? (
      <EmptyState icon="calendar" body={t('mood.noneBefore')} />
    ) : isEmpty ? (
      <TabEmptyState tab="mood" />
    ) : null;

  return (
    <ListPage
      header={{ title: t('tabs.mood'), icon: TAB_ICONS.mood, actions }}
      toolbar={
        isJumping &&
        !isEmpty && (
          <PickerField mode="date" label={t('mood.upTo')} value={upTo} onChange={setUpTo} />
        )
      }
      scrollsToTopOn={upTo}
      data={entries}
      onEndReached={() => readMore(entries?.length ?? 0)}
      ListEmptyComponent={entries && empty}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {dateOf(item.timestamp) !== dateOf(entries?.[index - 1]?.timestamp ?? '') && (
            <View style={index > 0 && styles.heading}>
              <SectionLabel>{dayHeading(toDay(item.timestamp), today)}</SectionLabel>
            </View>
          )}
          <MoodRow entry={item} />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });
