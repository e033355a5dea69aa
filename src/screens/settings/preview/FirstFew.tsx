import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { t } from '@/i18n';

const AT_FIRST = 3;
const AT_A_TIME = 50;

interface Props<Item> {
  items: readonly Item[];
  /** Tells this list's button from the others, for a screen reader. */
  title: string;
  renderItem(item: Item): ReactNode;
}

/** A list that may run to thousands, inside a sheet that scrolls. */
export function FirstFew<Item>({ items, title, renderItem }: Props<Item>): ReactElement {
  const [shown, setShown] = useState(AT_FIRST);
  const caption = t('importing.showMore', { size: items.length - shown });
  return (
    <>
      {items.slice(0, shown).map((item, place) => (
        <Fragment key={place}>{renderItem(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button
          kind="plain"
          caption={caption}
          label={t('common.named', { label: caption, value: title })}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
}
