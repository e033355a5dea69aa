import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { FieldFrame } from './FieldFrame';
import { Slider } from './Slider';
import type { Field } from './useForm';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

/** A score from 1 to 10. */
export function ScoreField({
  label,
  value,
  onChange,
  error,
}: Field<number> & { label: string }): ReactElement {
  return (
    <FieldFrame label={label} error={error}>
      <Row gap="md">
        <Column grow>
          <Slider label={label} min={1} max={10} value={value} onChange={onChange} />
        </Column>
        {/* A fixed width, or the slider would change length under the finger at 10. */}
        <Text
          variant="heading"
          maxScale={1.3}
          style={{ width: 72, textAlign: 'right' }}
          aria-hidden
        >
          {t('forms.outOfTen', { score: value })}
        </Text>
      </Row>
    </FieldFrame>
  );
}
