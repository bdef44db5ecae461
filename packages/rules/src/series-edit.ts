import type { KeptSession, SeriesScope } from '@fitness/contract';
import { isClosedAt } from './centre/closures';
import type { Hours } from './centre/hours';
import { movedStart } from './schedule';

type Values = Record<string, string | number | null | undefined>;

export interface SeriesSession {
  id: string;
  seriesId: string | null;
  startsAt: string;
  status: 'scheduled' | 'cancelled';
  /** The series' own value of each field that was set on this session by itself. */
  seriesValues: Values;
}

export interface EditStep<Session, Edit> {
  session: Session;
  /** Empty when the session is left alone. */
  edit: Partial<Edit>;
  seriesValues: Values;
}

export interface EditPlan<Session, Edit> {
  steps: EditStep<Session, Edit>[];
  kept: KeptSession[];
}

/** When the series would run this session, had it not been moved by itself. */
export function slotOf({ startsAt, seriesValues }: SeriesSession): string {
  return (seriesValues.startsAt as string | undefined) ?? startsAt;
}

/** The fields that an edit sets. A cancellation's reason goes wherever its `status` goes. */
function fieldsOf(edit: Values): string[] {
  return Object.keys(edit).filter((name) => edit[name] !== undefined && name !== 'cancelReason');
}

/** An edit to one session by itself. A field that returns to the series' value follows it again. */
export function editAlone<Session extends SeriesSession, Edit extends Values>(
  session: Session,
  edit: Edit,
): EditStep<Session, Edit> {
  const current = session as unknown as Values;
  const seriesValues = { ...session.seriesValues };
  for (const name of session.seriesId ? fieldsOf(edit) : []) {
    if (edit[name] === current[name]) continue;
    if (!(name in seriesValues)) seriesValues[name] = current[name];
    const cancels = name === 'status' && edit.status === 'cancelled';
    if (seriesValues[name] === edit[name] && !cancels) delete seriesValues[name];
  }
  return { session, edit, seriesValues };
}

interface SeriesEdit<Session, Edit> {
  first: Session;
  /** Every session of its series. */
  series: Session[];
  scope: SeriesScope;
  edit: Edit;
  /** A swim session's cancellation can be undone; a class's cannot. */
  restorable: boolean;
}

/** Why a later session does not take the series' new value of this field, if it does not. */
function reasonToKeep(
  session: SeriesSession,
  name: string,
  edit: Values,
  { restorable, hours }: { restorable: boolean; hours: Hours | null },
): KeptSession['reason'] | undefined {
  const own = session.seriesValues;
  if (session.status === 'cancelled' && ('status' in own || !restorable)) return 'cancelled';
  if (name in own) return 'own';
  const restores =
    name === 'status' && edit.status === 'scheduled' && session.status === 'cancelled';
  const lands = ('startsAt' in own ? undefined : edit.startsAt) ?? session.startsAt;
  return (name === 'startsAt' || restores) && isClosedAt(hours, lands) ? 'closed' : undefined;
}

/**
 * What an edit does to its session and, with scope `following`, to the later ones that have not
 * started. Those keep whatever was set on them alone, and are not moved into closed time.
 */
export function planEdit<
  Session extends SeriesSession,
  Edit extends Values & { startsAt?: string },
>(
  { first, series, scope, edit: requested, restorable }: SeriesEdit<Session, Edit>,
  hours: Hours | null,
  now: number,
): EditPlan<Session, Edit> {
  const to = requested.startsAt === first.startsAt ? undefined : requested.startsAt;
  if (to) movedStart(first.startsAt, first.startsAt, to, now);
  const edit = { ...requested, startsAt: to };
  const names = fieldsOf(edit);
  const only = (values: Values, wanted: (name: string) => boolean): Values =>
    Object.fromEntries(
      Object.entries(values).filter(([name, value]) => value !== undefined && wanted(name)),
    );
  const firstEdit = only(edit, () => true) as Edit;
  if (scope === 'one') return { steps: [editAlone(first, firstEdit)], kept: [] };

  const seriesValues = only(first.seriesValues, (name) => !names.includes(name));
  const plan: EditPlan<Session, Edit> = {
    steps: [{ session: first, edit: firstEdit, seriesValues }],
    kept: [],
  };
  const later = series.filter(
    (each) => slotOf(each) > slotOf(first) && Date.parse(each.startsAt) > now,
  );
  for (const session of later) {
    const values: Values = {
      ...edit,
      startsAt: to && movedStart(slotOf(session), slotOf(first), to, now),
    };
    const reasonFor = (name: string) => reasonToKeep(session, name, values, { restorable, hours });
    const fields = names.filter(reasonFor);
    const isKept = (name: string): boolean =>
      fields.includes(name === 'cancelReason' ? 'status' : name);
    plan.steps.push({
      session,
      edit: (fields.length < names.length
        ? only(values, (name) => !isKept(name))
        : {}) as Partial<Edit>,
      seriesValues: { ...session.seriesValues, ...only(values, (name) => fields.includes(name)) },
    });
    const reason = fields[0] && reasonFor(fields[0]);
    if (reason) plan.kept.push({ id: session.id, startsAt: session.startsAt, reason, fields });
  }
  return plan;
}
