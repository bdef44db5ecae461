import { create } from 'zustand';
import type { Draft } from '@/forms/fields';

/** The copy of a record that a form started from. */
export interface DraftBase {
  version: number;
  draft: Draft;
}

/** A save that has had no response, and so may or may not have gone through. */
export interface Attempt {
  idempotencyKey: string;
  submission: unknown;
  draft: Draft;
}

export interface StoredDraft {
  attempt: Attempt | undefined;
  title: string;
  base: DraftBase;
  draft: Draft;
}

/** Unsaved forms by their page's path, so that staff can serve someone and come back to one. */
export const useDraftStore = create<Record<string, StoredDraft>>(() => ({}));

export function saveDraft(path: string, unsaved: StoredDraft): void {
  useDraftStore.setState({ [path]: unsaved });
}

export function removeDraft(path: string): void {
  useDraftStore.setState(({ [path]: _, ...others }) => others, true);
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}

// Closing or reloading the tab would lose them, so the browser asks first.
addEventListener('beforeunload', (event) => {
  if (Object.keys(useDraftStore.getState()).length > 0) event.preventDefault();
});
