import { create } from 'zustand';

/** A value to copy, because the app that would have used it did not open. */
export interface CopyFallback {
  title: string;
  /** Names the value: "Number". */
  what: string;
  value: string;
}

export const useCopyFallback = create<{ fallback: CopyFallback | null }>(() => ({
  fallback: null,
}));
