export * from './fake-centre';
export * from './launch';
