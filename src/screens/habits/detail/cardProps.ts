import type { History } from '@/domain/habits/history';

export interface CardProps {
  history: History;
  /** The habit's colour in the current theme. */
  color: string;
}
