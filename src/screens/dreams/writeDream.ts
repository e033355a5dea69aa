import { createStore } from 'zustand';

import { now } from '@/application/time';
import type { IsoDate } from '@/domain/calendar';
import { dateOf } from '@/domain/datetime';
import { showInTab } from '@/navigation/actions';

/** Without a draft's id, it asks for last night's dream. */
export const newDreamRequests = createStore<{ draftId?: string }>(() => ({}));

/** Opens the editor on a new dream, or on the draft of one. It may be open on another already. */
export function writeDream(draftId?: string): void {
  newDreamRequests.setState({ draftId });
  showInTab('dreams', { name: 'New' });
}

/** Whether an unsaved dream is the one last asked for. One from another day is not last night's. */
export function isRequested(id: string, date: IsoDate | undefined): boolean {
  const { draftId } = newDreamRequests.getState();
  return draftId === undefined ? date === dateOf(now()) : draftId === id;
}
