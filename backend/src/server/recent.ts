/** Under a second, with room for the response's own journey. */
const MAX_AGE_MS = 900;
/** A quiet server shows each of its own writes at once. In a rush, this bounds the cost. */
const EARLY_LOADS = 8;

/** A value read from the database less than a second ago, and usually since this process last wrote. */
export class Recent<Value> {
  private readonly clock: () => number;
  private readonly writes: () => number;
  private readonly load: () => Promise<Value>;
  private held: { value: Promise<Value>; at: number; writes: number } | undefined;
  private following: Promise<Value> | undefined;
  private window = { from: 0, earlyLoads: 0 };

  /** `writes` rises with each write of this process that may change the value. */
  constructor(clock: () => number, writes: () => number, load: () => Promise<Value>) {
    this.clock = clock;
    this.writes = writes;
    this.load = load;
  }

  get(): Promise<Value> {
    if (this.following) return this.following;
    const now = this.clock();
    const isRecent = (time: number): boolean => now >= time && now - time < MAX_AGE_MS;
    if (!isRecent(this.window.from)) this.window = { from: now, earlyLoads: 0 };
    if (this.held && isRecent(this.held.at)) {
      const isBehind = this.held.writes !== this.writes();
      if (!isBehind || this.window.earlyLoads >= EARLY_LOADS) return this.held.value;
      this.window.earlyLoads += 1;
    }
    return this.next();
  }

  /** The value from a load that starts after this call. Loads never overlap. */
  next(): Promise<Value> {
    const start = (): Promise<Value> => {
      this.following = undefined;
      this.held = { at: this.clock(), writes: this.writes(), value: this.load() };
      return this.held.value;
    };
    this.following ??= Promise.resolve(this.held?.value).then(start, start);
    return this.following;
  }
}
