export * from './errors';
export * from './http-client';
export * from './poll-delay';
