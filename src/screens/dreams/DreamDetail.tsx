import type { ReactElement } from 'react';

import { useJournal } from '@/application/store';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { toDay } from '@/domain/calendar';
import { headlineOf, type DreamEntry } from '@/domain/dreams/entries';
import { ELEMENT_KINDS } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { fullDay } from '@/i18n/dates';
import { editRecord } from '@/navigation/actions';
import { EMOTION_ICONS, emotionName } from '@/screens/shared/emotions';
import { RecordActions } from '@/screens/shared/RecordActions';
import { usePaneBack } from '@/screens/shared/usePaneBack';

import { dreamActions } from './dreamActions';

export function DreamDetail({
  entry: { dream, elements, emotions },
}: {
  entry: DreamEntry;
}): ReactElement {
  const today = useJournal((state) => state.today);
  const title = headlineOf(dream);
  const actions = (
    <RecordActions
      title={title}
      onEdit={() => editRecord('dreams', dream.id)}
      actions={dreamActions(dream.id)}
    />
  );
  return (
    <Page
      header={{
        title: fullDay(toDay(dream.date), today, 'short'),
        onBack: usePaneBack(),
        actions,
      }}
    >
      <Card>
        {/* Not in the header, which would cut a long title short. */}
        {dream.title ? (
          <Text selectable variant="heading" role="heading" aria-level={2}>
            {dream.title}
          </Text>
        ) : null}
        {dream.text ? <Text selectable>{dream.text}</Text> : null}
        <Row wrap>
          <Badge text={t('dreams.vividnessOf', { vividness: dream.vividness })} />
          {dream.lucid && <Badge text={t('dreams.lucid')} />}
          {dream.recurring && <Badge text={t('dreams.recurring')} />}
        </Row>
      </Card>
      {emotions.length > 0 && (
        <Card title={t('emotions.label')}>
          <Row wrap>
            {emotions.map(({ id, emotion, intensity }) => (
              <Badge
                key={id}
                icon={EMOTION_ICONS[emotion]}
                text={t('dreams.withIntensity', { emotion: emotionName(emotion), intensity })}
              />
            ))}
          </Row>
        </Card>
      )}
      {ELEMENT_KINDS.map((kind) => {
        const ofKind = elements.filter((element) => element.kind === kind);
        return (
          ofKind.length > 0 && (
            <Card key={kind} title={t(`dreams.kinds.${kind}`)}>
              <Row wrap>
                {ofKind.map(({ id, label }) => (
                  <Badge key={id} text={label} />
                ))}
              </Row>
            </Card>
          )
        );
      })}
      {dream.reflection ? (
        <Card title={t('dreams.reflection')}>
          <Text selectable>{dream.reflection}</Text>
        </Card>
      ) : null}
    </Page>
  );
}
