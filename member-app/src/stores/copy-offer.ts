import { create } from 'zustand';

/** A value to take elsewhere, because the app that would have used it did not open. */
export interface CopyOffer {
  title: string;
  /** Names the value: "Number". */
  what: string;
  value: string;
}

export const useCopyOffer = create<{ offer: CopyOffer | null }>(() => ({ offer: null }));
