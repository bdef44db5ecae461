export * from './colours';
export * from './directions';
export * from './projection';
