export * from './contract';
export * from './photo';
export * from './video';
