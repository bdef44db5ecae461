import type { RowMessage } from '@fitness/contract';
import { Button, Row, RowGroup, Section, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';

const SHOWN_AT_FIRST = 20;
const ROWS_NAMED = 10;

function rowsLabel(rows: number[]): string {
  const more = rows.length > ROWS_NAMED ? ` and ${rows.length - ROWS_NAMED} more` : '';
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${rows.slice(0, ROWS_NAMED).join(', ')}${more}`;
}

interface RowMessagesProps {
  title: string;
  messages: RowMessage[];
  /** The server has more than it listed. */
  isCut?: boolean;
}

/** What is said of a file's rows. Rows with the same message share a line. */
export function RowMessages({ title, messages, isCut }: RowMessagesProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const rowsOf = new Map<string, number[]>();
  for (const { row, message } of messages)
    rowsOf.set(message, [...(rowsOf.get(message) ?? []), row]);
  if (rowsOf.size === 0) return null;
  const shown = [...rowsOf].slice(0, showsAll ? undefined : SHOWN_AT_FIRST);
  return (
    <Section title={title}>
      <RowGroup>
        {shown.map(([message, rows]) => (
          <Row key={message} title={rowsLabel(rows)} detail={message} />
        ))}
      </RowGroup>
      {shown.length < rowsOf.size && (
        <Actions>
          <Button
            label={`Show all ${rowsOf.size}`}
            kind="secondary"
            compact
            onPress={() => setShowsAll(true)}
          />
        </Actions>
      )}
      {isCut && (
        <Text tone="secondary">
          Only the first {messages.length.toLocaleString('en-IE')} are listed.
        </Text>
      )}
    </Section>
  );
}
