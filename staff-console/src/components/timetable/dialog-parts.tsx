import { errorMessage } from '@fitness/client/react';
import type { KeptSession } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { dayLabel, inDublin, momentLabel } from '@fitness/time';
import { Callout, TextField } from '@fitness/ui';
import type { ReactNode } from 'react';

// What several of the timetable's dialogs say.

const MAX_REASON_LENGTH = 200;

export function CancelReasonField(props: {
  value: string;
  onChange: (typed: string) => void;
}): ReactNode {
  return (
    <TextField
      label="Reason"
      hint="Optional. Members see it"
      maxLength={MAX_REASON_LENGTH}
      value={props.value}
      onChangeText={props.onChange}
    />
  );
}

export function FailureCallout({ error }: { error: Error | null }): ReactNode {
  return error && <Callout tone="bad" title={errorMessage(error)} />;
}

export function NoMemberTold(): ReactNode {
  return (
    <Callout
      title="No member will be told"
      detail="Swim sessions are not booked. To tell members, send a push message."
    />
  );
}

export function MarksWarning({ marked }: { marked: number }): ReactNode {
  if (marked === 0) return null;
  return (
    <Callout
      announce
      tone="caution"
      title={`The register loses its ${pluralise(marked, 'mark')}`}
      detail="Members marked attended or no-show become cancelled, like the rest."
    />
  );
}

export function SkippedDates({ starts }: { starts: string[] }): ReactNode {
  if (starts.length === 0) return null;
  return (
    <Callout
      title={`It skips ${pluralise(starts.length, 'date')} when the centre is closed`}
      detail={starts.map((start) => dayLabel(inDublin(start).date)).join(', ')}
    />
  );
}

const OWN_VALUES: Record<string, string> = {
  startsAt: 'time',
  durationMin: 'length',
  instructorName: 'instructor',
  poolArea: 'pool or lanes',
};

function keptLabel({ startsAt, reason, fields }: KeptSession): string {
  const why = {
    own: `keeps its own ${fields.map((name) => OWN_VALUES[name] ?? name).join(' and ')}`,
    cancelled: 'stays cancelled',
    closed: 'stays as it is, since the centre would be closed',
  };
  return `${momentLabel(startsAt)} ${why[reason]}`;
}

/** Names each later session that "This and the following" leaves alone. */
export function KeptSessions({ kept }: { kept: KeptSession[] }): ReactNode {
  if (kept.length === 0) return null;
  return (
    <Callout
      announce
      tone="caution"
      title={`${pluralise(kept.length, 'later session')} left alone`}
      detail={kept.map(keptLabel).join('\n')}
    />
  );
}
