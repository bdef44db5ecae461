import type { SeriesScope } from '@fitness/contract';
import { Segmented } from '@fitness/ui';
import type { ReactNode } from 'react';
import { toOptions } from '@/forms/fields';
import type { Session } from './SessionTile';

const SCOPES = toOptions<SeriesScope>({
  one: 'Only this one',
  following: 'This and the following',
});

interface ScopeChoiceProps {
  session: Session;
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

/** Offered only for a session of a weekly series. */
export function ScopeChoice({ session, ...choice }: ScopeChoiceProps): ReactNode {
  return session.seriesId && <Segmented label="Which sessions" options={SCOPES} {...choice} />;
}
