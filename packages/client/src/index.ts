export * from './errors';
export * from './http-client';
