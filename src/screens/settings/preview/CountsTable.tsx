import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import {
  COUNTED_LISTS,
  type CountedList,
  type ListCounts,
  type MergeCounts,
} from '@/domain/backup/facts';
import { t } from '@/i18n';
import { spoken } from '@/i18n/phrases';

const CHANGES = ['added', 'updated', 'removed'] as const;

const nameOf = (list: CountedList): string => t(`importing.lists.${list}`);
const sizeText = (size: number): string => t('importing.size', { size });

/** A row without a label is the table's head, whose words each other row's label repeats. */
function TableRow({
  cells: [name, ...figures],
  label,
}: {
  cells: string[];
  label?: string;
}): ReactElement {
  const tone = label ? 'text' : 'secondary';
  return (
    <Row
      gap="xs"
      accessible
      role={label ? 'group' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={styles.row}
    >
      <Column grow>
        <Text variant="caption" tone={tone} maxScale={1.15}>
          {name}
        </Text>
      </Column>
      {figures.map((figure, place) => (
        <Text
          key={place}
          variant="caption"
          tone={tone}
          maxScale={1.15}
          style={[styles.figure, place === figures.length - 1 && styles.last]}
        >
          {figure}
        </Text>
      ))}
    </Row>
  );
}

function MergeRow({ list, counts }: { list: CountedList; counts: ListCounts }): ReactElement {
  const { onDevice, inFile } = counts;
  const changes = CHANGES.filter((change) => counts[change] > 0).map((change) =>
    t(`importing.changes.${change}`, { size: counts[change] }),
  );
  return (
    <TableRow
      cells={[
        nameOf(list),
        sizeText(onDevice),
        sizeText(inFile),
        changes.join('\n') || t('common.noFigure'),
      ]}
      label={spoken(
        t('importing.sizesSpoken', { list: nameOf(list), onDevice, inFile }),
        ...changes,
      )}
    />
  );
}

export function MergeTable({ counts }: { counts: MergeCounts }): ReactElement {
  const held = COUNTED_LISTS.filter((list) => counts[list].onDevice + counts[list].inFile > 0);
  return (
    <Card gap="xs">
      <TableRow
        cells={['', t('importing.onDevice'), t('importing.inFile'), t('importing.ifMerged')]}
      />
      {held.map((list) => (
        <MergeRow key={list} list={list} counts={counts[list]} />
      ))}
    </Card>
  );
}

export function FileTable({ inFile }: { inFile: Record<CountedList, number> }): ReactElement {
  const held = COUNTED_LISTS.filter((list) => inFile[list] > 0);
  return (
    <Card gap="xs">
      {held.length === 0 && <Text variant="caption">{t('importing.emptyFile')}</Text>}
      {held.map((list) => (
        <TableRow
          key={list}
          cells={[nameOf(list), sizeText(inFile[list])]}
          label={t('common.named', { label: nameOf(list), value: inFile[list] })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  figure: { width: '21%', textAlign: 'right' },
  last: { width: '27%' },
});
