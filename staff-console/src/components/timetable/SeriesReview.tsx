import { serverNow } from '@fitness/client/react';
import { type Repeat, type Slot, seriesStarts } from '@fitness/rules';
import { pluralise } from '@fitness/text';
import { spanLabel } from '@fitness/time';
import { Callout, ConfirmSheet, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import type { ReviewProps } from '@/components/editor/Editor';
import { useCentreQuery } from '@/hooks/centre';
import { ClosedTimeWarning } from './ClosedTimeWarning';
import { SkippedDates } from './dialog-parts';
import { seriesLabel } from './scheduling';

interface SeriesReviewProps<Body> extends ReviewProps<Body> {
  noun: string;
  name: string;
  disabled?: boolean;
  children?: ReactNode;
}

/** Reads a new session or series back before it goes on the timetable. */
export function SeriesReview<Body extends Repeat & Slot>(
  props: SeriesReviewProps<Body>,
): ReactNode {
  const { submission, noun, name, children, onConfirm, ...dialog } = props;
  const { body } = submission;
  const centre = useCentreQuery().data?.centre;
  // Worked out once, from the hours that the form was just checked against, so it cannot throw.
  const [{ series, skipped }] = useState(() => seriesStarts(body, centre, serverNow()));
  const starts = series.flat();
  const past = starts.filter((start) => Date.parse(start) <= serverNow()).length;
  return (
    <ConfirmSheet
      {...dialog}
      title={`Add ${pluralise(starts.length, noun)}?`}
      confirmLabel="Add to timetable"
      keepLabel="Go back"
      onConfirm={() => onConfirm(submission)}
    >
      <Text variant="strong">{name}</Text>
      {series.map((weeks) => (
        <Text key={weeks[0]}>{seriesLabel(weeks, spanLabel(body))}</Text>
      ))}
      {past > 0 && (
        <Callout
          announce
          tone="caution"
          title={starts.length > 1 ? `${past} of them would be in the past` : 'This is in the past'}
          detail="Check the date. One that has started cannot be moved, only deleted."
        />
      )}
      <SkippedDates starts={skipped} />
      {skipped.length === 0 && <ClosedTimeWarning startsAt={body.startsAt} />}
      {children}
    </ConfirmSheet>
  );
}
