import type { Endpoint, ResponseOf } from '@fitness/contract';
import type { IconComponent, PillProps } from '@fitness/ui';
import type { z } from 'zod';
import type { Field, Values } from '@/forms/fields';

export interface Entry {
  record: Values & { id: string; version: number; active: boolean };
  name: string;
  detail: string;
  /** How it stands with members, unless it is withdrawn. */
  state?: PillProps;
}

type Write = Endpoint & { body: z.ZodType<Values> };

/** A kind of record that staff list, add, edit and withdraw. */
export interface Catalogue<List extends Endpoint = Endpoint> {
  path: string;
  title: string;
  noun: string;
  icon: IconComponent;
  /** What these are for, and what withdrawing one does. */
  about: string;
  /** Said before a new one is saved, where saving pushes it. */
  pushNote?: string;
  fields: Field[];
  /** What a new one starts with. */
  blank?: Values;
  list: List;
  entriesOf(answer: ResponseOf<List>, now: number): Entry[];
  add: Write;
  edit: Write;
  /** For an edit, where it needs more than a new one does. */
  editSchema?: z.ZodType<Values>;
}
