export * from './connection';
export * from './unanswered';
