import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { allTags, suggestTags, withTyping, type TagList } from '@/domain/tags';
import { isBlank } from '@/domain/text';
import { t } from '@/i18n';

import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextField';
import type { Field } from './useForm';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';

interface Props extends Field<TagList> {
  label: string;
  known?: readonly string[];
}

export function TagField({
  label,
  known = [],
  value,
  onChange,
  error,
  attention,
}: Props): ReactElement {
  const addTyped = (): void => onChange({ tags: allTags(value), typing: '' });
  const suggestions = suggestTags(known, value);
  return (
    <FieldFrame label={label} error={error} attention={attention}>
      <Row>
        <TextBox
          label={label}
          value={value.typing}
          error={error}
          attention={attention}
          autoCapitalize="none"
          submitBehavior="submit"
          // The browser build knows only this older name.
          blurOnSubmit={false}
          style={styles.box}
          onChange={(typing) => onChange(withTyping(value, typing))}
          onSubmit={addTyped}
        />
        <IconButton
          icon="add"
          label={t('forms.addTag', { group: label })}
          disabled={isBlank(value.typing)}
          onPress={addTyped}
        />
      </Row>
      {value.tags.length + suggestions.length > 0 && (
        <Row wrap>
          {value.tags.map((tag) => (
            <Chip
              key={tag}
              isFilled
              icon="close"
              text={tag}
              label={t('forms.removeTag', { tag })}
              onPress={() =>
                onChange({ ...value, tags: value.tags.filter((other) => other !== tag) })
              }
            />
          ))}
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              icon="add"
              text={tag}
              label={t('forms.suggestion', { tag })}
              onPress={() => onChange({ tags: [...value.tags, tag], typing: '' })}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
