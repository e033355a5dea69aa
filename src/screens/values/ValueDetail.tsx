import type { ReactElement } from 'react';

import { useTasksOf } from '@/application/queries/values';
import { restoreValue } from '@/application/values';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Value } from '@/domain/records/types';
import { byDueDate, isOpen } from '@/domain/values/tasks';
import { t } from '@/i18n';
import { editRecord, showRecord } from '@/navigation/actions';
import { ArchivedNote } from '@/screens/shared/ArchivedNote';
import { FoldingList } from '@/screens/shared/FoldingList';
import { RecordActions } from '@/screens/shared/RecordActions';
import { usePaneBack } from '@/screens/shared/usePaneBack';

import { Alignment } from './components/Alignment';
import { LinkedHabits } from './components/LinkedHabits';
import { TaskRow } from './components/TaskRow';
import { valueActions } from './valueActions';

export function ValueDetail({ value }: { value: Value }): ReactElement {
  const { id, name, description } = value;
  const tasks = useTasksOf(id);
  const open = byDueDate(tasks?.filter(isOpen) ?? []);
  const closed = tasks?.filter((task) => !isOpen(task)).reverse() ?? [];

  const summary = (
    <Column gap="snug">
      {value.archived && (
        <ArchivedNote text={t('values.archivedNote')} onRestore={() => restoreValue(id)} />
      )}
      {description ? (
        <Card title={t('values.description')}>
          <Text selectable>{description}</Text>
        </Card>
      ) : null}
      <Alignment value={value} />
      <LinkedHabits valueId={id} />
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <SectionLabel>{t('tasks.section')}</SectionLabel>
        <Button
          kind="plain"
          icon="add"
          label={t('add.task')}
          onPress={() => showRecord('values', id, { name: 'NewTask', params: { valueId: id } })}
        />
      </Row>
      {tasks && open.length === 0 && <Text tone="secondary">{t('tasks.none')}</Text>}
    </Column>
  );
  const actions = (
    <RecordActions
      title={name}
      onEdit={() => editRecord('values', id)}
      actions={valueActions(value)}
    />
  );

  return (
    <FoldingList
      header={{
        title: name,
        subtitle: t(`values.domains.${value.domain}`),
        onBack: usePaneBack(),
        actions,
      }}
      ListHeaderComponent={summary}
      shown={open}
      folded={closed}
      foldLabel={t('tasks.closed', { count: closed.length })}
      renderRow={(task) => <TaskRow task={task} />}
    />
  );
}
