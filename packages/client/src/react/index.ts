export * from './clock';
export * from './message';
export * from './QueryBoundary';
export * from './useIdempotentMutation';
export * from './useNow';
