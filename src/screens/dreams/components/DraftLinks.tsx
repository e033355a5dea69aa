import type { ReactElement } from 'react';

import { useDrafts } from '@/application/queries/dreams';
import { useJournal } from '@/application/store';
import { LinkCard } from '@/components/common/LinkCard';
import { Column } from '@/components/common/Stack';
import { isIsoDate, toDay } from '@/domain/calendar';
import { t } from '@/i18n';
import { fullDay } from '@/i18n/dates';
import { inLine } from '@/i18n/phrases';
import { editRecord } from '@/navigation/actions';

import { useOpenDraftId } from '../openDraft';
import { writeDream } from '../writeDream';

/** The way back to drafts that were left when the app closed, or for a newer dream. */
export function DraftLinks(): ReactElement | null {
  const today = useJournal((state) => state.today);
  const openId = useOpenDraftId();
  const drafts = (useDrafts() ?? []).filter(({ id }) => id !== openId);
  if (drafts.length === 0) return null;
  return (
    <Column gap="sm">
      {drafts.map(({ id, isNew, headline, form: { date = '' } }) => (
        <LinkCard
          key={id}
          icon="create"
          title={t('dreams.draft')}
          subtitle={inLine(headline, isIsoDate(date) && fullDay(toDay(date), today, 'short'))}
          onPress={() => (isNew ? writeDream(id) : editRecord('dreams', id))}
        />
      ))}
    </Column>
  );
}
