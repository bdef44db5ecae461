import { RowGroup, Section, Text } from '@fitness/ui';
import type { ReactNode } from 'react';

interface RegisterGroupProps {
  title: string;
  rows: ReactNode[];
  /** Shown over the rows. */
  children?: ReactNode;
}

export function RegisterGroup({ title, rows, children }: RegisterGroupProps): ReactNode {
  return (
    <Section title={title}>
      {children}
      {rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <Text tone="secondary">Nobody</Text>}
    </Section>
  );
}
