import type { Endpoint, ResponseOf } from '@fitness/contract';
import type { IconComponent, PillProps } from '@fitness/ui';
import type { z } from 'zod';
import type { Draft, Field, Values } from '@/forms/fields';
import type { CatalogueEndpoints } from '@/hooks/catalogue';

export interface Entry {
  record: Values & { id: string; version: number; active: boolean };
  name: string;
  detail: string;
  /** Its status for members, unless it is withdrawn. */
  state?: PillProps;
}

export const IMAGE_FIELD: Field = {
  name: 'imageUrl',
  kind: 'text',
  label: 'Picture address',
  hint: 'Optional. It starts with https://',
};

/** A kind of record that staff list, add, edit and withdraw. */
export interface Catalogue<List extends Endpoint = Endpoint> extends CatalogueEndpoints<List> {
  path: string;
  title: string;
  noun: string;
  icon: IconComponent;
  /** What these are for, and what withdrawing one does. */
  about: string;
  /** Said before a new one is saved, where saving pushes it. */
  pushNote?: string;
  fields: Field[];
  /** What looks mistaken in the form as typed, though it can still be saved. */
  warning?: (draft: Draft, today: string) => { title: string; detail: string } | undefined;
  /** What a new one starts with. */
  blank?: Values;
  toEntries(data: ResponseOf<List>, now: number): Entry[];
  /** For an edit, where it needs more than a new one does. */
  editSchema?: z.ZodType<Values>;
}
