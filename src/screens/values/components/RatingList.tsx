import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { deleteRating } from '@/application/values';
import { Disclosure } from '@/components/common/Disclosure';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { Titles } from '@/components/common/Titles';
import { toDay, toIsoDate, type Day } from '@/domain/calendar';
import type { AlignmentRating } from '@/domain/records/types';
import { t } from '@/i18n';
import { dayAndMonth } from '@/i18n/dates';
import { inLine } from '@/i18n/phrases';
import { confirmDelete } from '@/screens/shared/confirmDelete';
import { space } from '@/theme/metrics';

function RatingRow({ rating, today }: { rating: AlignmentRating; today: Day }): ReactElement {
  const day = toDay(rating.date);
  const title = inLine(t('forms.outOfTen', { score: rating.score }), dayAndMonth(day, today));
  async function askToDelete(): Promise<void> {
    if (await confirmDelete(t('values.deleteRatingTitle'), title)) await deleteRating(rating.id);
  }
  return (
    <Row>
      <Titles
        title={title}
        subtitle={inLine(day > today && t('values.countsLater'), rating.note)}
      />
      <IconButton
        bare
        icon="trash-outline"
        label={t('values.deleteRating', { rating: title })}
        style={styles.atEdge}
        onPress={askToDelete}
      />
    </Row>
  );
}

interface Props {
  /** Oldest first. */
  ratings: AlignmentRating[];
  today: Day;
}

/** Newest first. Earlier ratings that say nothing beyond their point on the chart are folded away. */
export function RatingList({ ratings, today }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const latest = ratings.findLast(({ date }) => date <= toIsoDate(today));
  const isOnlyAPoint = ({ id, date, note }: AlignmentRating): boolean =>
    !note &&
    date < (latest?.date ?? '') &&
    !ratings.some((other) => other.date === date && other.id !== id);
  const folded = ratings.filter(isOnlyAPoint);
  const rows = (some: AlignmentRating[]): ReactElement[] =>
    some.map((rating) => <RatingRow key={rating.id} rating={rating} today={today} />).reverse();
  return (
    <>
      {rows(ratings.filter((rating) => !isOnlyAPoint(rating)))}
      {folded.length > 0 && (
        <Disclosure
          label={t('values.otherRatings', { count: folded.length })}
          isOpen={isOpen}
          onToggle={setOpen}
        />
      )}
      {isOpen && rows(folded)}
    </>
  );
}

const styles = StyleSheet.create({ atEdge: { marginRight: -space.snug } });
