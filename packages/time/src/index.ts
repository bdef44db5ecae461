export * from './dublin-time';
export * from './labels';
