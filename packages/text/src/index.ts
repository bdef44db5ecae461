export * from './contact';
export * from './pluralise';
export * from './sentences';
export * from './summary';
