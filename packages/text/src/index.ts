export * from './contact';
export * from './pluralise';
export * from './summary';
