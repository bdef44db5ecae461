import { pluralise } from '@fitness/text';
import { inDublin, spanLabel, WEEKDAYS, weekdayOf } from '@fitness/time';
import { ConfirmSheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { ReviewProps } from '@/components/editor/Editor';
import { formatDay, formatSlot } from '@/lib/format';
import { type Series, startsOf } from './scheduling';

interface SeriesReviewProps<Body> extends ReviewProps<Body> {
  noun: string;
  name: string;
  disabled?: boolean;
  children?: ReactNode;
}

/** Reads a new session or series back before it goes on the timetable. */
export function SeriesReview<Body extends Series>(props: SeriesReviewProps<Body>): ReactNode {
  const { submission, noun, name, children, onConfirm, ...dialog } = props;
  const { body } = submission;
  const dates = startsOf(body).map((start) => inDublin(start).date);
  const [first = '', last = ''] = [dates[0], dates.at(-1)];
  return (
    <ConfirmSheet
      {...dialog}
      title={`Add ${pluralise(dates.length, noun)}?`}
      confirmLabel="Add to timetable"
      keepLabel="Go back"
      onConfirm={() => onConfirm(submission)}
    >
      <Text variant="strong">{name}</Text>
      <Text>
        {dates.length === 1
          ? formatSlot(body)
          : `${WEEKDAYS[weekdayOf(first)]}s, ${spanLabel(body)}, from ${formatDay(first)} to ${formatDay(last)}`}
      </Text>
      {children}
    </ConfirmSheet>
  );
}
