import { startTransition, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { Chip } from '@/components/forms/Chip';
import { TextBox } from '@/components/forms/TextField';
import type { DreamFilter } from '@/domain/dreams/search';
import { t } from '@/i18n';
import { emotionName } from '@/screens/shared/emotions';

import { showFilters } from './FilterSheet';

interface Props {
  filter: DreamFilter;
  onChange(change: Partial<DreamFilter>): void;
}

function ActiveFilter({ text, onClear }: { text: string; onClear(): void }): ReactElement {
  return (
    <Chip
      isFilled
      icon="close"
      text={text}
      label={t('dreams.clearFilter', { filter: text })}
      onPress={onClear}
    />
  );
}

export function DreamSearch({ filter, onChange }: Props): ReactElement {
  const { tag, emotion } = filter;
  const [typed, setTyped] = useState(filter.words);
  function type(words: string): void {
    setTyped(words);
    // The letter shows first; the list follows, and gives way to the next letter.
    startTransition(() => onChange({ words }));
  }
  return (
    <>
      <Row>
        <TextBox
          label={t('dreams.search')}
          placeholder={t('dreams.search')}
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          value={typed}
          onChange={type}
          style={styles.box}
        />
        <IconButton
          icon="filter"
          label={t('dreams.filter')}
          onPress={() => showFilters(filter, onChange)}
        />
      </Row>
      {(tag || emotion) && (
        <Row wrap>
          {tag && <ActiveFilter text={tag} onClear={() => onChange({ tag: undefined })} />}
          {emotion && (
            <ActiveFilter
              text={emotionName(emotion)}
              onClear={() => onChange({ emotion: undefined })}
            />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
