import { Segmented } from '@fitness/ui';
import type { ReactNode } from 'react';
import { choicesOf } from '@/forms/fields';
import type { Scope } from '@/hooks/useEditor';
import type { Session } from './SessionTile';

const SCOPES = choicesOf<Scope>({ one: 'Only this one', following: 'This and the following' });

interface ScopeChoiceProps {
  session: Session;
  value: Scope;
  onChange: (scope: Scope) => void;
}

/** Offered only for a session of a weekly series. */
export function ScopeChoice({ session, ...choice }: ScopeChoiceProps): ReactNode {
  return session.seriesId && <Segmented label="Which sessions" options={SCOPES} {...choice} />;
}
