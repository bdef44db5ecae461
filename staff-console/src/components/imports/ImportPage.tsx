import { errorMessage } from '@fitness/client/react';
import { HttpError, IMPORT_LIMITS, type ImportKind } from '@fitness/contract';
import { Button, Callout, Segmented, Text } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Actions } from '@/components/shell/Actions';
import { Page } from '@/components/shell/Page';
import { SignInLinks } from '@/components/sign-in-codes/SignInLinks';
import { toOptions } from '@/forms/fields';
import { ClassChoices } from './ClassChoices';
import { ColumnChoices } from './ColumnChoices';
import { ImportFailure, ImportSummary } from './ImportOutcome';
import { ImportProgressBar } from './ImportProgressBar';
import { useImportFlow } from './useImportFlow';

const KINDS = toOptions({ members: 'Members', classes: 'Classes' });

const ABOUT: Record<ImportKind, string> = {
  members:
    'One member on each row: student number, name, e-mail, phone, date of birth, membership type and end date. Members who are already here are updated. A blank erases nothing, and nobody is removed.',
  classes:
    'One class on each row: its weekdays or its date, start, end or duration, class, instructor, room and capacity. Closed dates are skipped, and nothing is added twice.',
};

const limitsOf = (kind: ImportKind): string =>
  `An .xlsx or CSV file of up to ${IMPORT_LIMITS.rows[kind].toLocaleString('en-IE')} rows and ${IMPORT_LIMITS.megabytes} MB. You see the result before anything is saved.`;

const causeOf = (error: Error): string =>
  (error instanceof HttpError && error.problems?.[0]?.message) || errorMessage(error);

export function ImportPage({ kind }: { kind: ImportKind }): ReactNode {
  const flow = useImportFlow(kind);
  const { reading, mutation, table, choices, errors } = flow;
  const { data: result, error, isPending } = mutation;
  const dryRun = mutation.variables?.dryRun ?? true;
  const isDone = !!result && !dryRun;
  const isSaving = isPending && !dryRun;
  const showsColumns = table && !result && !error && !isSaving;
  const canImport = isSaving || (result && dryRun && result.added + result.updated > 0);

  const footer = table && !isDone && (
    <>
      {isPending && <ImportProgressBar progress={flow.progress} dryRun={dryRun} />}
      {Object.keys(errors).length > 0 && <Callout tone="bad" title="Correct the marked fields" />}
      <Actions>
        {canImport && (
          <Button label="Import" compact busy={isPending} onPress={() => flow.send(false)} />
        )}
        {showsColumns && (
          <Button
            label="Preview"
            compact
            disabled={reading.isPending}
            busy={isPending}
            onPress={() => flow.send(true)}
          />
        )}
        {!showsColumns && !isPending && (
          <Button label="Back to columns" kind="secondary" compact onPress={mutation.reset} />
        )}
      </Actions>
    </>
  );
  const chooseFile = (
    <Button
      label={table ? 'Choose another file' : 'Choose a file'}
      kind={table ? 'secondary' : 'primary'}
      compact
      busy={reading.isPending}
      disabled={isPending}
      onPress={flow.chooseFile}
    />
  );
  // A preview in flight is of the columns as they were, so a change drops it.
  const change = (next: typeof choices): void => {
    mutation.reset();
    flow.change(next);
  };

  return (
    // Each step is a new page, so that it starts at its top.
    <Page
      key={showsColumns ? 'columns' : 'outcome'}
      narrow
      label="From a spreadsheet"
      title={`Import ${kind}`}
      footer={footer}
    >
      {(!table || isDone) && (
        <Segmented
          label="What to import"
          options={KINDS}
          value={kind}
          onChange={(next) => router.replace(`/import/${next}`)}
        />
      )}
      {!table && <Text>{ABOUT[kind]}</Text>}
      {!table && <Text tone="secondary">{limitsOf(kind)}</Text>}
      <Actions>
        {table && <Text variant="strong">{table.file.name}</Text>}
        {chooseFile}
      </Actions>
      {reading.error && <Callout tone="bad" title={causeOf(reading.error)} />}
      {showsColumns && (
        <>
          {kind === 'classes' && (
            <ClassChoices {...{ ...table, choices, errors }} onChange={change} />
          )}
          <ColumnChoices
            {...{ ...table, kind, choices, errors }}
            onChange={change}
            onMove={flow.move}
          />
        </>
      )}
      {isSaving && (
        <Text tone="secondary">
          Bookings go on meanwhile. Once the file is sent, the import finishes even if you leave
          this page.
        </Text>
      )}
      {error && <ImportFailure error={error} dryRun={dryRun} />}
      {result && <ImportSummary result={result} dryRun={dryRun} />}
      {isDone && kind === 'members' && <SignInLinks />}
    </Page>
  );
}
