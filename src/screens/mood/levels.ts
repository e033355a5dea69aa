import { t } from '@/i18n';

const FACES = ['😞', '🙁', '😐', '🙂', '😄'];

export const levelFace = (level: number): string => FACES[level - 1] ?? '';
export const levelName = (level: number): string =>
  t('mood.levels', { returnObjects: true })[level - 1] ?? '';
export const levelSpoken = (level: number): string =>
  t('mood.levelSpoken', { name: levelName(level), level });
