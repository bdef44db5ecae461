import { create } from 'zustand';
import type { Draft } from '@/forms/fields';

/** The copy of a record that a form started from. */
export interface Base {
  version: number;
  draft: Draft;
}

export interface Unsaved {
  title: string;
  base: Base;
  draft: Draft;
}

/** Unsaved forms by their page's path, so that staff can serve someone and come back to one. */
export const useDrafts = create<Record<string, Unsaved>>(() => ({}));

export function keepDraft(path: string, unsaved: Unsaved): void {
  useDrafts.setState({ [path]: unsaved });
}

export function dropDraft(path: string): void {
  useDrafts.setState(({ [path]: _, ...others }) => others, true);
}

export function dropAllDrafts(): void {
  useDrafts.setState({}, true);
}

// Closing or reloading the tab would lose them, so the browser asks first.
addEventListener('beforeunload', (event) => {
  if (Object.keys(useDrafts.getState()).length > 0) event.preventDefault();
});
