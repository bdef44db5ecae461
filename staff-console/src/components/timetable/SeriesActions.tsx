import { Button } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import type { SessionKind } from '@/hooks/sessions';
import { DeleteDialog } from './DeleteDialog';
import { ExtendDialog } from './ExtendDialog';
import type { Session } from './SessionTile';

interface SeriesActionsProps {
  kind: SessionKind;
  session: Session;
  name: string;
  deletable: boolean;
}

/** The buttons that add weeks after a session, or take it off the timetable. */
export function SeriesActions({ kind, session, name, deletable }: SeriesActionsProps): ReactNode {
  const [dialog, setDialog] = useState<'extend' | 'delete'>();
  const close = (): void => setDialog(undefined);
  return (
    <>
      <Button
        label={session.seriesId ? 'Extend series' : 'Repeat weekly'}
        kind="secondary"
        compact
        onPress={() => setDialog('extend')}
      />
      {deletable && (
        <Button label="Delete" kind="danger" compact onPress={() => setDialog('delete')} />
      )}
      {dialog === 'extend' && <ExtendDialog kind={kind} id={session.id} onClose={close} />}
      {dialog === 'delete' && (
        <DeleteDialog kind={kind} session={session} name={name} onClose={close} />
      )}
    </>
  );
}
