import { create } from 'zustand';

import type { Milestone } from '@/domain/habits/logging';

export interface ToastAction {
  label: string;
  run(): unknown;
}

export interface ToastContent {
  message: string;
  /** The ids of what it speaks of, so that it can be withdrawn once it is no longer true. */
  about?: string | readonly string[];
  isError?: boolean;
  actions?: ToastAction[];
  celebration?: { milestone: Milestone; detail: string };
  testID?: string;
}

export interface Toast extends ToastContent {
  id: number;
}

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let lastId = 0;

/** A new toast takes the place of the last, but a quick next tap cannot cut a celebration short. */
export function showToast(content: ToastContent): void {
  const outlasts = (toast: Toast): boolean => Boolean(toast.celebration) && !content.celebration;
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(outlasts), { ...content, id: ++lastId }],
  }));
}

function dismissWhere(isMeant: (toast: Toast) => boolean): void {
  const { toasts } = useToasts.getState();
  if (toasts.some(isMeant))
    useToasts.setState({ toasts: toasts.filter((toast) => !isMeant(toast)) });
}

export function dismissToast(id: number): void {
  dismissWhere((toast) => toast.id === id);
}

export function dismissToastsAbout(about: string): void {
  dismissWhere((toast) => [toast.about].flat().includes(about));
}

export function dismissAllToasts(): void {
  useToasts.setState({ toasts: [] });
}
