import { NoResponseError } from '@fitness/client';
import { errorMessage } from '@fitness/client/react';
import { HttpError, IMPORT_LIMITS } from '@fitness/contract';
import { Callout, Facts, Text } from '@fitness/ui';
import Equal from 'lucide-react-native/icons/equal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { AnyImportResult } from '@/hooks/imports';
import { RowMessages } from './RowMessages';

const count = (number: number): string => number.toLocaleString('en-IE');

function classesLine({ sessions, skipped, newClassTypes = [] }: AnyImportResult): string {
  return [
    `New classes on the timetable: ${count(sessions ?? 0)}.`,
    !!skipped && `Skipped, since the centre is closed: ${count(skipped)}.`,
    newClassTypes.length > 0 && `New class types: ${newClassTypes.join('; ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface ImportSummaryProps {
  result: AnyImportResult;
  dryRun: boolean;
}

export function ImportSummary({ result, dryRun }: ImportSummaryProps): ReactNode {
  const { added, updated, unchanged, warnings, warningCount } = result;
  const previewTitle =
    added + updated > 0 ? 'This is a preview. Nothing is saved yet' : 'This file changes nothing';
  return (
    <>
      <Callout
        announce
        tone={dryRun ? 'neutral' : 'good'}
        title={dryRun ? previewTitle : 'The import is done'}
      />
      <Facts
        facts={[
          { icon: Plus, label: dryRun ? 'Rows to add' : 'Rows added', value: count(added) },
          {
            icon: Pencil,
            label: dryRun ? 'Rows to update' : 'Rows updated',
            value: count(updated),
          },
          { icon: Equal, label: 'Rows unchanged', value: count(unchanged) },
        ]}
      />
      {result.sessions !== undefined && <Text>{classesLine(result)}</Text>}
      {dryRun && (
        <>
          <RowMessages
            title={`To check (${count(warningCount)})`}
            messages={warnings}
            isCut={warningCount > warnings.length}
          />
          <RowMessages title="The first rows, as they were read" messages={result.sample} />
        </>
      )}
    </>
  );
}

export function ImportFailure({ error, dryRun }: { error: Error; dryRun: boolean }): ReactNode {
  if (error instanceof NoResponseError && !dryRun) {
    const detail =
      'All of it went in, or none. Preview the file again to see which: rows that went in are unchanged.';
    return <Callout tone="bad" title="Couldn’t confirm the import" detail={detail} />;
  }
  const problems = (error instanceof HttpError && error.problems) || [];
  if (problems.length === 0) return <Callout tone="bad" title={errorMessage(error)} />;
  return (
    <>
      <Callout
        tone="bad"
        title="Nothing was imported"
        detail="Correct these in the spreadsheet and choose it again, or change the columns."
      />
      <RowMessages
        title="Problems"
        messages={problems}
        isCut={problems.length === IMPORT_LIMITS.messages}
      />
    </>
  );
}
