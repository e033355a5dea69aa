import type { IconName } from '@/components/common/Icon';
import type { Option } from '@/components/forms/Choices';
import { EMOTIONS, type Emotion } from '@/domain/records/vocabulary';
import { t } from '@/i18n';

export const EMOTION_ICONS: Record<Emotion, IconName> = {
  joy: 'sunny',
  fear: 'thunderstorm',
  sadness: 'rainy',
  anger: 'flame',
  surprise: 'flash',
  calm: 'leaf',
  shame: 'eye-off',
  love: 'heart',
  confusion: 'help-circle',
};

export const emotionName = (emotion: Emotion): string => t(`emotions.${emotion}`);

export function emotionOptions(emotions: readonly Emotion[] = EMOTIONS): Option<Emotion>[] {
  return emotions.map((value) => ({
    value,
    label: emotionName(value),
    icon: EMOTION_ICONS[value],
  }));
}
