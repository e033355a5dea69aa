import { useState, type ReactElement } from 'react';

import { useKnownElements } from '@/application/queries/dreamSearch';
import { Button } from '@/components/common/Button';
import { OneOf } from '@/components/forms/Choices';
import { TextField } from '@/components/forms/TextField';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import type { DreamFilter } from '@/domain/dreams/search';
import { suggestTags } from '@/domain/tags';
import { t } from '@/i18n';
import { emotionOptions } from '@/screens/shared/emotions';

interface Props {
  initial: DreamFilter;
  onChange(change: Partial<DreamFilter>): void;
  onClose(): void;
}

function FilterSheet({ initial, onChange, onClose }: Props): ReactElement {
  const [{ tag, emotion }, setFilter] = useState(initial);
  const [typing, setTyping] = useState('');
  const known = useKnownElements() ?? [];
  const suggested = suggestTags(known, { tags: [], typing });
  const tags = tag && !suggested.includes(tag) ? [tag, ...suggested] : suggested;
  const any = { value: undefined, label: t('dreams.any') };

  function change(part: Partial<DreamFilter>): void {
    setFilter((earlier) => ({ ...earlier, ...part }));
    onChange(part);
  }
  return (
    <Sheet
      title={t('dreams.filter')}
      onClose={onClose}
      footer={<Button label={t('dreams.showResults')} onPress={onClose} />}
    >
      <OneOf
        label={t('dreams.filterEmotion')}
        options={[any, ...emotionOptions()]}
        value={emotion}
        onChange={(chosen) => change({ emotion: chosen })}
      />
      <TextField
        label={t('dreams.findTag')}
        autoCapitalize="none"
        value={typing}
        onChange={setTyping}
      />
      <OneOf
        label={t('dreams.filterTag')}
        options={[any, ...tags.map((value) => ({ value, label: value }))]}
        value={tag}
        onChange={(chosen) => change({ tag: chosen })}
      />
    </Sheet>
  );
}

export function showFilters(initial: DreamFilter, onChange: Props['onChange']): void {
  present((close) => <FilterSheet initial={initial} onChange={onChange} onClose={close} />);
}
