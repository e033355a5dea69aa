import { t } from '@/i18n';

const FACES = ['😞', '🙁', '😐', '🙂', '😄'];

export const levelFace = (level: number): string => FACES[level - 1] ?? '';
export const levelName = (level: number): string => t(`mood.levels.${(level - 1) as 0}`);
export const levelSpoken = (level: number): string =>
  t('mood.levelSpoken', { name: levelName(level), level });
