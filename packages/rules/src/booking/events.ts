import type { ClassSession } from '@fitness/contract';
import type { Obstacle } from './member';

/** Something that a member must be told about a class. `gaveUp` is the classes that they left for it. */
export type LedgerEvent = { userId: string; session: ClassSession } & (
  | { kind: 'promoted'; gaveUp: ClassSession[]; clash: ClassSession | undefined }
  | { kind: 'passed-over'; obstacle: Obstacle }
  /** `justFreed` is false for a space that the timer found still free. */
  | { kind: 'space-free'; justFreed: boolean }
  | { kind: 'class-cancelled' }
  | { kind: 'class-edited'; before: ClassSession }
  | { kind: 'desk-booked'; gaveUp: ClassSession[]; late: boolean }
  | { kind: 'desk-waitlisted'; position: number; replacing: ClassSession | undefined }
  | { kind: 'desk-cancelled'; wasWaiting: boolean; late: boolean }
  | { kind: 'desk-released' }
);
