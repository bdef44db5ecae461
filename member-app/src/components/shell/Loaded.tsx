export { Loaded } from '@fitness/queries';
