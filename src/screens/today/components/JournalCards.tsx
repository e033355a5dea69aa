import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useHasDreamOn } from '@/application/queries/dreams';
import { useJournal } from '@/application/store';
import { Card } from '@/components/common/Card';
import { LinkCard } from '@/components/common/LinkCard';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ONE_TO_FIVE } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';
import { addRecord } from '@/navigation/add/addActions';
import { TAB_ICONS } from '@/navigation/tabIcons';
import { levelFace, levelSpoken } from '@/screens/mood/levels';
import { showMoodLogAt } from '@/screens/mood/MoodLogSheet';

import { useLastMoodText } from '../wording';
import { CardLink } from './CardLink';

/** A tablet's way to a mood and a dream. */
export function JournalCards(): ReactElement {
  const hasDream = useHasDreamOn(useJournal((state) => state.today));
  const lastMood = useLastMoodText();
  return (
    <>
      <Card>
        <CardLink
          caption={t('today.logMood')}
          label={spoken(t('today.logMood'), lastMood)}
          onPress={() => addRecord('mood')}
        >
          <Text variant="label" role="heading" aria-level={2}>
            {t('today.howDoYouFeel')}
          </Text>
        </CardLink>
        <Row gap="none" style={styles.faces}>
          {ONE_TO_FIVE.map((level) => (
            <Touchable key={level} label={levelSpoken(level)} onPress={() => showMoodLogAt(level)}>
              <Text variant="display" maxScale={1} centered>
                {levelFace(level)}
              </Text>
            </Touchable>
          ))}
        </Row>
        {lastMood && (
          <Text variant="caption" tone="secondary">
            {lastMood}
          </Text>
        )}
      </Card>
      {hasDream === false && (
        <LinkCard
          icon={TAB_ICONS.dreams}
          title={t('today.logDream')}
          onPress={() => addRecord('dreams')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ faces: { justifyContent: 'space-between' } });
