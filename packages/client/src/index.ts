export * from './http-client';
export * from './no-response-error';
