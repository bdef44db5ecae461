import {
  HttpError,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportLayout,
  MEGABYTE,
  type TablePlace,
} from '@fitness/contract';
import { useState } from 'react';
import { type ChosenFile, useImportLayoutMutation, useImportMutation } from '@/hooks/imports';
import { pickFile } from '@/lib/pick-file';
import { type ChoiceErrors, type Choices, NO_CHOICES, toQuery } from './choices';

interface ImportFlow extends ReturnType<typeof useImportMutation> {
  reading: ReturnType<typeof useImportLayoutMutation>;
  /** The file that was last read, and its columns. */
  table: { file: File; layout: ImportLayout } | undefined;
  choices: Choices;
  errors: ChoiceErrors;
  chooseFile: () => Promise<void>;
  move: (place: TablePlace) => void;
  change: (choices: Choices) => void;
  send: (dryRun: boolean) => void;
}

/** A copy in memory, so that what is imported is what was previewed, even if the file is saved again. */
async function copyOf(file: File): Promise<File> {
  if (file.size > IMPORT_LIMITS.megabytes * MEGABYTE) return file;
  return new File([await file.arrayBuffer()], file.name);
}

const headingsOf = (layout: ImportLayout | undefined): string =>
  JSON.stringify(layout?.columns.map(({ letter, heading }) => [letter, heading]));

/** From choosing a file, through its columns and a preview, to the import. */
export function useImportFlow(kind: ImportKind): ImportFlow {
  const reading = useImportLayoutMutation(kind);
  const { mutation, progress } = useImportMutation(kind);
  const [table, setTable] = useState<ImportFlow['table']>();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [errors, setErrors] = useState<ChoiceErrors>({});

  function read(chosen: ChosenFile): void {
    mutation.reset();
    reading.mutate(chosen, {
      onSuccess: (layout) => {
        // A corrected copy of a file keeps the columns that staff chose for it.
        const isSame = headingsOf(layout) === headingsOf(table?.layout);
        if (!isSame) setChoices((kept) => ({ ...kept, sources: {} }));
        setTable({ file: chosen.file, layout });
      },
      onError: () => chosen.place || setTable(undefined),
    });
  }

  function send(dryRun: boolean): void {
    if (!table) return;
    const { query, errors: found } = toQuery(kind, table.layout, choices);
    setErrors(found);
    if (Object.keys(found).length > 0) return;
    const onError = (error: Error): void => {
      const { from, to } = (error instanceof HttpError && error.fields) || {};
      if (!from && !to) return;
      setErrors({ from, to });
      mutation.reset();
    };
    mutation.mutate({ file: table.file, query, dryRun }, { onError });
  }

  return {
    ...{ reading, mutation, progress, table, choices, errors, send },
    async chooseFile() {
      const file = await pickFile('.csv,.tsv,.txt,.xlsx');
      if (file) read({ file: await copyOf(file) });
    },
    move: (place) => table && read({ file: table.file, place }),
    change(next) {
      setChoices(next);
      setErrors({});
    },
  };
}
