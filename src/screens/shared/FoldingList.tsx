import { useState, type ComponentProps, type ReactElement } from 'react';

import { Disclosure } from '@/components/common/Disclosure';
import { ListPage } from '@/components/layout/Page';
import type { Selection } from '@/navigation/selection';

const FOLD = 'fold';
const keyOf = (id: string): string => `record ${id}`;

interface Props<Item> extends Pick<
  ComponentProps<typeof ListPage>,
  'header' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  shown: readonly Item[];
  folded: readonly Item[];
  foldLabel: string;
  /** Its row is brought into view, from under the fold if need be. */
  selection?: Selection;
  renderRow(record: Item): ReactElement;
}

/** Current records, then the rest under a heading that starts folded. */
export function FoldingList<Item extends { id: string }>({
  shown,
  folded,
  foldLabel,
  selection,
  renderRow,
  ...page
}: Props<Item>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { selectedId, topRoute } = selection ?? {};
  const isSelectedFolded = folded.some(({ id }) => id === selectedId);
  const occasion = `${topRoute} ${isSelectedFolded} ${selectedId}`;
  const [lastOccasion, setLastOccasion] = useState<string>();
  if (occasion !== lastOccasion) {
    setLastOccasion(occasion);
    if (isSelectedFolded) setOpen(true);
  }

  const rows: readonly (Item | typeof FOLD)[] =
    folded.length === 0 ? shown : [...shown, FOLD, ...(isOpen ? folded : [])];
  return (
    <ListPage
      {...page}
      data={rows}
      keyExtractor={(row) => (row === FOLD ? row : keyOf(row.id))}
      selectedKey={selectedId && keyOf(selectedId)}
      revealsOn={occasion}
      renderItem={({ item }) =>
        item === FOLD ? (
          <Disclosure label={foldLabel} isOpen={isOpen} onToggle={setOpen} />
        ) : (
          renderRow(item)
        )
      }
    />
  );
}
