export { useNow } from '@fitness/queries';
