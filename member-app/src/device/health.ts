import type { HealthSource } from './health-source';

/** A browser has no health store. Each phone's is in the file named after its platform. */
export const phoneHealth: HealthSource | undefined = undefined;
