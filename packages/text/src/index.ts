export * from './contact';
export * from './links';
export * from './pluralise';
export * from './sentences';
export * from './summary';
