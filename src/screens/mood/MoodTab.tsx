import type { ReactElement } from 'react';

import { ListTabStack } from '@/navigation/ListTabStack';

import { MoodHistory } from './MoodHistory';
import { MoodTimeline } from './MoodTimeline';

export function MoodTab(): ReactElement {
  return <ListTabStack tab="mood" List={MoodTimeline} Overview={MoodHistory} />;
}
