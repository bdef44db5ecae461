export { FullMap } from '@/components/map/FullMap';

/** A phone has it in its bundle, and runs it when it is first used. */
export function preloadFullMap(): void {}
