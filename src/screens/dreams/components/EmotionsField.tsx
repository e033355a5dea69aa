import type { ReactElement } from 'react';

import { AnyOf } from '@/components/forms/Choices';
import { SegmentsField } from '@/components/forms/Segments';
import type { Field } from '@/components/forms/useForm';
import type { DreamForm } from '@/domain/dreams/form';
import { EMOTIONS, ONE_TO_FIVE, type Emotion } from '@/domain/records/vocabulary';
import { t } from '@/i18n';
import { emotionName, emotionOptions } from '@/screens/shared/emotions';

const FIRST_INTENSITY = 3;

export function EmotionsField({ value, onChange }: Field<DreamForm['intensities']>): ReactElement {
  const chosen = EMOTIONS.filter((emotion) => value[emotion]);
  const set = (emotion: Emotion, intensity: number | undefined): void =>
    onChange({ ...value, [emotion]: intensity });
  return (
    <>
      <AnyOf
        label={t('emotions.label')}
        options={emotionOptions()}
        chosen={chosen}
        onPick={(emotion) => set(emotion, value[emotion] ? undefined : FIRST_INTENSITY)}
      />
      {chosen.map((emotion) => (
        <SegmentsField
          key={emotion}
          label={t('dreams.intensity', { emotion: emotionName(emotion) })}
          options={ONE_TO_FIVE}
          labelOf={String}
          value={value[emotion] ?? FIRST_INTENSITY}
          onChange={(intensity) => set(emotion, intensity)}
        />
      ))}
    </>
  );
}
