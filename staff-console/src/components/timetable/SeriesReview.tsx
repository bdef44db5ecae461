import { inDublin, pluralise, spanLabel, WEEKDAYS, weekdayOf } from '@fitness/rules';
import { ConfirmSheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { ReviewProps } from '@/components/editor/Editor';
import { datedDay, datedSlot } from '@/lib/words';
import { type Series, startsOf } from './scheduling';

interface SeriesReviewProps<Body> extends ReviewProps<Body> {
  noun: string;
  name: string;
  disabled?: boolean;
  children?: ReactNode;
}

/** Reads a new session or series back before it goes on the timetable. */
export function SeriesReview<Body extends Series>(props: SeriesReviewProps<Body>): ReactNode {
  const { proposal, noun, name, children, onConfirm, ...question } = props;
  const { body } = proposal;
  const dates = startsOf(body).map((start) => inDublin(start).date);
  const [first = '', last = ''] = [dates[0], dates.at(-1)];
  return (
    <ConfirmSheet
      {...question}
      title={`Add ${pluralise(dates.length, noun)}?`}
      confirmLabel="Add to timetable"
      keepLabel="Go back"
      onConfirm={() => onConfirm(proposal)}
    >
      <Text variant="strong">{name}</Text>
      <Text>
        {dates.length === 1
          ? datedSlot(body)
          : `${WEEKDAYS[weekdayOf(first)]}s, ${spanLabel(body)}, from ${datedDay(first)} to ${datedDay(last)}`}
      </Text>
      {children}
    </ConfirmSheet>
  );
}
