export * from './decimal';
export * from './issues';
export * from './schemas';
export * from './search';
