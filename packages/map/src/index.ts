export * from './colours';
export * from './directions';
export * from './distances';
export * from './projection';
