import { createHttpClient, type HttpClient } from '@fitness/client';
import {
  addClassType,
  type Booking,
  bookClass,
  type Category,
  type CentreMap,
  type ClassSession,
  cancelBooking,
  type ErrorCode,
  getClass,
  getOwnBookings,
  type RequestInput,
  type SignedIn,
  scheduleClasses,
  uploadMap,
} from '@fitness/contract';
import axios from 'axios';

/** Where the clock starts unless a test says otherwise: Monday 09:00 in Dublin. */
const MONDAY_MORNING = '2027-03-01T09:00:00Z';

export interface Fault {
  method?: string;
  /** A prefix, such as `/api/bookings`. */
  path: string;
  /**
   * `timeout` does nothing and never answers; `lost-answer` commits and never answers. In tests the
   * app times out on both at once. `delay` handles the request late; `late-answer` handles it at
   * once and answers late.
   */
  fault: '409' | '401' | '500' | 'offline' | 'timeout' | 'lost-answer' | 'delay' | 'late-answer';
  /** How late. Without it, until `mend`. */
  ms?: number;
  code?: ErrorCode;
  times?: number;
}

export interface TestMember extends SignedIn {
  /** Calls the API as this member. */
  call: HttpClient;
  book: (session: ClassSession) => Promise<Booking>;
  cancel: (booking: Booking) => Promise<unknown>;
  bookings: () => Promise<Booking[]>;
}

type ClassPlan = Partial<RequestInput<typeof scheduleClasses, 'body'>> & {
  startsAt: string;
  name?: string;
  category?: Category;
};

/** Drives a running fake server, for screen tests and browser tests alike. */
export class FakeCentre {
  readonly url: string;
  staffKey = '';
  /** Calls the API as staff. */
  readonly staff: HttpClient;
  private readonly classTypeIds = new Map<string, string>();

  constructor(url: string) {
    this.url = url;
    this.staff = this.callAs(() => this.staffKey);
  }

  /**
   * A new database. `sample` fills it with the demo centre. The clock runs on from `now`.
   * `realPush` makes it a real centre, which pushes to local stand-ins for the three services.
   */
  async reset(options: { now?: string; sample?: boolean; realPush?: boolean } = {}): Promise<void> {
    const body = { now: MONDAY_MORNING, ...options };
    this.staffKey = (await this.control<{ staffKey: string }>('reset', body)).staffKey;
    this.classTypeIds.clear();
  }

  /** With `realPush`: what a service has accepted, as it would hand it to the device. */
  pushed<Payload>(platform: 'ios' | 'android' | 'web'): Promise<Payload[]> {
    return this.control('payloads', { platform });
  }

  /** With `realPush`: a browser's subscription to this key, as JSON. */
  async subscribe(serverKey: string): Promise<string> {
    return (await this.control<{ token: string }>('subscribe', { serverKey })).token;
  }

  /** Moves the clock and runs the timed jobs. */
  setClock(now: string): Promise<void> {
    return this.control('clock', { now });
  }

  fail(fault: Fault): Promise<void> {
    return this.control('faults', fault);
  }

  /** Ends every fault, and lets what is held go on. */
  mend(): Promise<void> {
    return this.control('mend', {});
  }

  async addMember(
    name = 'Aoife Byrne',
    options: { paidUp?: boolean; awaitingPayment?: boolean } = {},
  ): Promise<TestMember> {
    const signedIn = await this.control<SignedIn>('members', { name, ...options });
    const call = this.callAs(() => signedIn.token);
    return {
      ...signedIn,
      call,
      book: async ({ id }) => (await call(bookClass, { body: { sessionId: id } })).booking,
      cancel: ({ id }) => call(cancelBooking, { params: { id } }),
      bookings: async () => (await call(getOwnBookings)).bookings,
    };
  }

  async addInstructorKey(name: string): Promise<string> {
    return (await this.control<{ key: string }>('instructors', { name })).key;
  }

  /** Schedules one class. Classes of the same name share a class type. */
  async addClass({
    name = 'Spin',
    category = 'cardio',
    ...plan
  }: ClassPlan): Promise<ClassSession> {
    let classTypeId = this.classTypeIds.get(name);
    if (!classTypeId) {
      const body = { name, category, description: `All about ${name}.` };
      classTypeId = (await this.staff(addClassType, { body })).classType.id;
      this.classTypeIds.set(name, classTypeId);
    }
    const usual = { instructorName: 'Niamh Kelly', room: 'Studio 1', durationMin: 45, capacity: 5 };
    const body = { classTypeId, ...usual, ...plan };
    const [session] = (await this.staff(scheduleClasses, { body })).sessions;
    if (!session) throw new Error('No class was scheduled');
    return session;
  }

  async uploadMap(file: Buffer): Promise<CentreMap> {
    // Jest's Blob is not one that Node can send, and a Buffer is.
    const { map } = await this.staff(uploadMap, { file: file as unknown as Blob });
    if (!map) throw new Error('No map was drawn');
    return map;
  }

  /** New members book the class in turn; once it is full, they join its waitlist. */
  async fill(session: ClassSession, members: number): Promise<void> {
    for (let count = 1; count <= members; count++) {
      await (await this.addMember(`Member ${count}`)).book(session);
    }
  }

  /** The class as the server has it now. */
  async reread({ id }: ClassSession): Promise<ClassSession> {
    return (await this.staff(getClass, { params: { id } })).session;
  }

  private callAs(token: () => string): HttpClient {
    return createHttpClient({ baseUrl: `${this.url}/api`, token, onTokenRejected: () => {} });
  }

  private async control<Answer>(route: string, body: object): Promise<Answer> {
    return (await axios.post<Answer>(`${this.url}/fake/${route}`, body)).data;
  }
}
