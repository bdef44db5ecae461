import type { Endpoint, ParsedInput, ResponseOf, SeriesScope } from '@fitness/contract';
import type { MutationFn } from '@/hooks/endpoint';

/** What staff are about to save. */
export interface Submission<Body> {
  body: Body;
  changes: Partial<Body>;
  /** The version that the changes were made to. */
  ifMatch: number;
  scope: SeriesScope;
  /** For the centre: what becomes of the sessions in newly closed time. */
  sessions?: 'cancel' | 'keep';
}

/** The `mutationFn` of an `Editor` that saves through this endpoint. */
export type SubmitFn<E extends Endpoint> = MutationFn<
  Submission<ParsedInput<E, 'body'>>,
  ResponseOf<E>
>;
