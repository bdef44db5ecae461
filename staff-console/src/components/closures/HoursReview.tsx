import type { ParsedInput, saveCentre } from '@fitness/contract';
import { ConfirmSheet, Segmented } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import type { ReviewProps } from '@/components/editor/Editor';
import { toOptions } from '@/forms/fields';
import { useHoursPreviewQuery } from '@/hooks/centre';
import { ClosureSummary } from './ClosureSummary';

const CHOICES = toOptions({ cancel: 'Cancel them', keep: 'Keep them' });

type HoursReviewProps = ReviewProps<ParsedInput<typeof saveCentre, 'body'>>;

/** Asks what becomes of the sessions in the time that a save of the centre closes. */
export function HoursReview({ submission, onConfirm, ...dialog }: HoursReviewProps): ReactNode {
  const [sessions, setSessions] = useState<'cancel' | 'keep'>('cancel');
  const { openingHours, exceptions } = submission.body;
  const preview = useHoursPreviewQuery({ openingHours, exceptions });
  const keeping = sessions === 'keep';
  return (
    <ConfirmSheet
      {...dialog}
      destructive={!keeping}
      title="Sessions are scheduled in the time that this closes"
      confirmLabel={keeping ? 'Save and keep them' : 'Save and cancel them'}
      keepLabel="Go back"
      disabled={!preview.data}
      onConfirm={() => onConfirm({ ...submission, sessions })}
    >
      <Segmented label="Those sessions" options={CHOICES} value={sessions} onChange={setSessions} />
      <ClosureSummary query={preview} keeping={keeping} />
    </ConfirmSheet>
  );
}
