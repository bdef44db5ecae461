export * from './booking/policy';
export * from './booking/verdicts';
export * from './dublin-time';
export * from './map-projection';
export * from './membership';
export * from './time-labels';
