export * from './clock';
export * from './Loaded';
export * from './message';
export * from './useIntent';
export * from './useNow';
