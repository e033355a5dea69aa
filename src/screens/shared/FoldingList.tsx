import { useState, type ComponentProps, type ReactElement } from 'react';

import { Disclosure } from '@/components/common/Disclosure';
import { ListPage } from '@/components/layout/Page';

const FOLD = 'fold';

interface Props<Item> extends Pick<
  ComponentProps<typeof ListPage>,
  'header' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  shown: readonly Item[];
  folded: readonly Item[];
  foldLabel: string;
  renderRow(record: Item): ReactElement;
}

/** Current records, then the rest under a heading that starts folded. */
export function FoldingList<Item extends { id: string }>({
  shown,
  folded,
  foldLabel,
  renderRow,
  ...page
}: Props<Item>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const rows: readonly (Item | typeof FOLD)[] =
    folded.length === 0 ? shown : [...shown, FOLD, ...(isOpen ? folded : [])];
  return (
    <ListPage
      {...page}
      data={rows}
      keyExtractor={(row) => (row === FOLD ? row : `record ${row.id}`)}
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
