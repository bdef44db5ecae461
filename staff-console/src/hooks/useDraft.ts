import { toNestErrors } from '@hookform/resolvers';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { type Resolver, type UseFormReturn, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { differences, merge } from '@/forms/changes';
import { draftOf, readDraft } from '@/forms/draft';
import type { Draft, Field, Values } from '@/forms/fields';
import { besideFields } from '@/forms/problems';
import { type Base, dropDraft, keepDraft, useDrafts } from '@/stores/drafts';

export type Editable = Values & { version?: number };

export interface DraftPlan<Body> {
  title: string;
  fields: Field[];
  /** The contract's schema for the request. */
  schema: z.ZodType<Body>;
  /** The record as last read, or what a new one starts with. */
  record: Editable;
}

export interface OpenDraft {
  form: UseFormReturn<Draft>;
  base: Base;
  unsaved: boolean;
  /** It was typed on an earlier visit to the page. */
  resumed: boolean;
  /** Set once someone else has changed the record: the fields that both changed. */
  clashes: string[] | undefined;
  /** Carries on from `record`, keeping whatever was typed since `sent`. */
  carryOn: (record: Editable, sent: Draft) => void;
  drop: () => void;
}

function resolverFor<Body>({ fields, schema }: DraftPlan<Body>): Resolver<Draft> {
  return (draft, _, options) => {
    const { body, problems } = readDraft(fields, schema, draft);
    if (body) return { values: draft, errors: {} };
    const errors = besideFields(fields, problems).map(([name, message]) => [
      name,
      { type: 'contract', message },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

/** A form whose text outlives leaving the page, and someone else's edit of the same record. */
export function useDraft<Body>(plan: DraftPlan<Body>): OpenDraft {
  const { title, fields, record } = plan;
  const baseOf = (from: Editable): Base => ({
    version: from.version ?? 0,
    draft: draftOf(fields, from),
  });
  const [path] = useState(usePathname());
  const [kept, setKept] = useState(() => useDrafts.getState()[path]);
  const [base, setBase] = useState(() => kept?.base ?? baseOf(record));
  const [clashes, setClashes] = useState<string[]>();
  const form = useForm<Draft>({
    defaultValues: kept?.draft ?? base.draft,
    resolver: resolverFor(plan),
  });

  useEffect(() => {
    const store = (): void => {
      const draft = structuredClone(form.getValues());
      if (differences(base.draft, draft).length > 0) keepDraft(path, { title, base, draft });
      else dropDraft(path);
    };
    store();
    return form.subscribe({ formState: { values: true }, callback: store });
  }, [form, base, path, title]);

  function adopt(newer: Editable, since: Draft): string[] {
    const next = baseOf(newer);
    const merged = merge(since, form.getValues(), next.draft);
    form.reset(merged.draft);
    setBase(next);
    return merged.clashes;
  }

  useEffect(() => {
    if ((record.version ?? 0) <= base.version) return;
    const disputed = adopt(record, base.draft);
    setClashes((earlier = []) => [...new Set([...earlier, ...disputed])]);
  });

  const unsaved = useDrafts((drafts) => path in drafts);
  return {
    form,
    base,
    unsaved,
    resumed: unsaved && kept !== undefined,
    clashes: unsaved ? clashes : undefined,
    carryOn: (saved, sent) => {
      adopt(saved, sent);
      setKept(undefined);
      setClashes(undefined);
    },
    drop: () => dropDraft(path),
  };
}
