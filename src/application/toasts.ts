import { create } from 'zustand';

import type { Milestone } from '@/domain/habits/logging';

export interface ToastAction {
  label: string;
  run(): unknown;
}

export interface ToastContent {
  message: string;
  isError?: boolean;
  actions?: ToastAction[];
  celebration?: { milestone: Milestone; detail: string };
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

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function dismissAllToasts(): void {
  useToasts.setState({ toasts: [] });
}
