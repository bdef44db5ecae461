import type {
  BookingStatus,
  Category,
  DevicePlatform,
  NoticeKind,
  Period,
  StaffRole,
  Topic,
} from '@fitness/contract';
import type { Generated, Kysely } from 'kysely';

// Instants are stored as `toISOString()` text and dates as `YYYY-MM-DD`, so both sort as text in
// either database. Columns said to hold JSON are text too.

/** SQLite has no booleans. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag;
export function flag(value: boolean | undefined): Flag | undefined;
export function flag(value: boolean | undefined): Flag | undefined {
  return value === undefined ? undefined : value ? 1 : 0;
}

type StoredMembershipStatus = 'pending' | 'active' | 'failed' | 'withdrawn' | 'ended' | 'refunded';

type SessionStatus = 'scheduled' | 'cancelled';

/** Pushes for one member travel apart from broadcasts, so that they never wait behind one. */
export type Lane = 'personal' | 'broadcast';

interface Withdrawable {
  active: Generated<Flag>;
  version: Generated<number>;
}

interface InSeries {
  seriesId: string | null;
  /** JSON: the series' own value of each field that was set on this session by itself. */
  seriesValues: Generated<string>;
}

interface Announced extends Withdrawable {
  /** When its one push went, or is due. Null while it has none. */
  pushAt: string | null;
}

export interface Tables {
  meta: { key: string; value: string };
  /** The last few minutes' writes. `body` is a `Change` as JSON. */
  changes: { seq: number; tag: string; at: string; body: string };
  users: {
    id: string;
    appleSub: string | null;
    studentNumber: string | null;
    name: string | null;
    email: string | null;
    phone: string | null;
    dateOfBirth: string | null;
    createdAt: string;
    /** Null for a member whom staff added, until they sign in. */
    firstSignInAt: string | null;
    /** When they deleted their weekly totals, unless they have since agreed to share again. */
    activityWithdrawnAt: string | null;
  };
  /** What staff can find a member by, folded. */
  memberTerms: { term: Buffer; userId: string };
  /** What is still to be done for a member whom an import changed. */
  importFollowUps: { userId: string; task: 'details' | 'membership' };
  /** The start, name and room that an imported class had in its file. */
  importedClasses: { slot: string; sessionId: string };
  signIns: {
    tokenHash: string;
    userId: string;
    expiresAt: string;
    /** Empty for one made by 0.1.0. */
    createdAt: string;
  };
  signInCodes: {
    codeHash: string;
    userId: string;
    /** Issued by staff, by a member for another device, or to the store reviewers' account. */
    kind: 'staff' | 'device' | 'reviewer';
    /** Null for a reviewer's, which also works any number of times. */
    expiresAt: string | null;
    /** Once used: the hash of the nonce with which that device alone can retry. */
    usedBy: string | null;
  };
  /** A sign-in on its way through Apple's web page. */
  webSignIns: {
    /** Of the `state` until Apple responds, and then of the one-time code. */
    secretHash: string;
    nonceHash: string;
    fromPath: string | null;
    /** Apple's response, encrypted with the one-time code. */
    sealed: string | null;
    expiresAt: string;
  };
  appleGrants: {
    id: string;
    /** Null once the account is deleted, until Apple has revoked the grant. */
    userId: string | null;
    clientId: string;
    refreshToken: string;
    attempts: Generated<number>;
    retryAt: Generated<string>;
  };
  staffKeys: {
    id: string;
    name: string;
    role: StaffRole;
    keyHash: string;
    createdAt: string;
    revokedAt: string | null;
  };
  staffWrites: {
    id: string;
    keyName: string;
    request: string;
    at: string;
    action: string;
    target: string | null;
    path: string | null;
    /** The member that it was about, until their account is deleted. */
    userId: string | null;
    /** JSON */
    changes: string;
  };
  /** `owner` is a member's or a staff key's id. `answer` is the response, as JSON. */
  idempotency: { owner: string; key: string; request: string; answer: string; createdAt: string };
  membershipTypes: Withdrawable & {
    id: string;
    name: string;
    priceCents: number;
    period: Period;
    endDate: string | null;
    /** JSON */
    benefits: string;
  };
  memberships: {
    id: string;
    /** Null once the account is deleted. */
    userId: string | null;
    membershipTypeId: string;
    name: string;
    priceCents: number;
    status: StoredMembershipStatus;
    /** Who set its dates. An import changes only its own. */
    source: Generated<'member' | 'desk' | 'import'>;
    startDate: string | null;
    endDate: string | null;
    /** The day on which staff ended or refunded it. `endDate` stays as it was. */
    endedOn: string | null;
    /** The end date that the member has been told is near. */
    notifiedFor: Generated<string>;
    /** The type's period and fixed last day on the day of joining. */
    period: Generated<Period>;
    termEnd: string | null;
    declineReason: string | null;
  };
  payments: {
    /** An online payment has its membership's id, which is the gateway's order id too. */
    id: string;
    membershipId: string;
    method: 'online' | 'reception';
    status: 'pending' | 'paid' | 'declined';
    amountCents: number;
    reference: string | null;
    paidOn: string | null;
    /** When the gateway was asked for the money. */
    chargedAt: string | null;
    /** When to ask the gateway again. Null once it has given a final outcome. */
    checkAt: string | null;
    /** The gateway's page on which to pay. */
    url: string | null;
    /** The gateway knew of the order when it was last asked. */
    confirmed: Generated<Flag>;
    /** Why it bought nothing. It is a refund due until `refundedOn` is set. */
    refundReason: string | null;
    refundedOn: string | null;
  };
  activityWeeks: {
    userId: string;
    weekStart: string;
    activeMinutes: number;
    workouts: number;
    goalMinutes: number;
    /** JSON */
    badges: string;
  };
  classTypes: Withdrawable & {
    id: string;
    name: string;
    category: Category;
    description: string;
    imageUrl: string | null;
  };
  classSessions: InSeries & {
    id: string;
    classTypeId: string;
    instructorName: string;
    room: string;
    startsAt: string;
    durationMin: number;
    capacity: number;
    bookedCount: Generated<number>;
    waitlistCount: Generated<number>;
    cancelReason: string | null;
    status: Generated<SessionStatus>;
    version: Generated<number>;
  };
  bookings: {
    id: string;
    userId: string;
    sessionId: string;
    /** The session's start, repeated so that one index finds a member's future bookings. */
    startsAt: string;
    status: BookingStatus;
    late: Flag;
    lateWaived: Flag;
    waitlistPosition: number | null;
    /** On a waitlist entry: the member's booking that is given up when a space comes. */
    replacing: string | null;
    released: Generated<Flag>;
    /** The status until the class was cancelled. Null if the booking was not cancelled with it. */
    cancelledFrom: Exclude<BookingStatus, 'cancelled'> | null;
    /** The start that a reminder went out for, so that moving the class re-arms it. */
    remindedFor: string | null;
    createdAt: string;
    updatedAt: string;
  };
  /** Classes that the daily push of new classes has yet to name. */
  newClasses: { sessionId: string; addedAt: string };
  /** A member who wants a push just before a class opens. The row goes when the push is queued. */
  openingReminders: { userId: string; sessionId: string };
  calendarFeeds: { userId: string; tokenHash: string; createdAt: string };
  notices: {
    id: string;
    userId: string;
    kind: NoticeKind;
    title: string;
    body: string;
    path: string;
    sessionId: string | null;
    read: Generated<Flag>;
    outdated: Generated<Flag>;
    createdAt: string;
  };
  swimSessions: InSeries & {
    id: string;
    startsAt: string;
    durationMin: number;
    poolArea: string;
    note: string | null;
    status: Generated<SessionStatus>;
    cancelReason: string | null;
    version: Generated<number>;
  };
  news: Announced & {
    id: string;
    kind: 'news' | 'event';
    title: string;
    body: string;
    imageUrl: string | null;
    publishedAt: string;
    eventDate: string | null;
  };
  offers: Announced & {
    id: string;
    title: string;
    body: string;
    imageUrl: string | null;
    validFrom: string;
    validTo: string;
  };
  /** One row. `document` is JSON. */
  centre: { id: number; document: string; version: Generated<number> };
  /** One row, from the first upload on. */
  map: {
    id: number;
    /** The export, in `mapFiles`. */
    exportId: string;
    uploadedAt: string;
    /** JSON: the centre's name and entrance when the export was last drawn, or failed to be. */
    drawnFor: string | null;
    /** Why that attempt failed. */
    problem: string | null;
    /** JSON: the ids of the walks that staff have hidden. */
    hiddenWalks: Generated<string>;
    /** JSON: the levels, walks and notes. */
    drawing: string | null;
  };
  /** The map's gzipped export and its pictures, each under a hash of its content. */
  mapFiles: { id: string; content: Buffer };
  devices: Record<Topic, Flag> & {
    token: string;
    platform: DevicePlatform;
    userId: string | null;
    /** The sign-in that linked the device to its member. */
    tokenHash: string | null;
    updatedAt: string;
    /** Its push service has accepted a push for it. */
    verified: Generated<Flag>;
    /** The pushes that were rejected before that. */
    rejections: Generated<number>;
  };
  outbox: {
    id: string;
    /** Null for a broadcast. */
    userId: string | null;
    /** Null for a push that ignores topics. */
    topic: Topic | null;
    subject: string | null;
    collapseKey: string | null;
    title: string;
    body: string;
    path: string;
    /** A staff message, which goes ahead of other broadcasts. */
    urgent: Generated<Flag>;
    sendAt: string;
    expiresAt: string;
    /** The last device that a broadcast has a delivery for, in token order. */
    addressedTo: Generated<string>;
    /** Every delivery has been made out. The row goes with the last of them. */
    addressed: Generated<Flag>;
  };
  /** One push that is still owed to one device. */
  deliveries: {
    id: string;
    pushId: string;
    token: string;
    platform: DevicePlatform;
    lane: Lane;
    /** The next attempt. During one, it is the end of the sending process's lease. */
    dueAt: string;
    attempts: Generated<number>;
  };
}

/** Can only select. A `Transaction` is one too, so a query function serves reads and writes alike. */
export type Reader = Pick<Kysely<Tables>, 'selectFrom'>;

declare const holdsLock: unique symbol;

/** The connection that holds the write lock. Only `Database.transaction` makes one. */
export type Transaction = Kysely<Tables> & { readonly [holdsLock]: true };
