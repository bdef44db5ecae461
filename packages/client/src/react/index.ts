export { errorMessage } from '../errors';
export * from './clock';
export * from './QueryBoundary';
export * from './useIdempotentMutation';
export * from './useNow';
