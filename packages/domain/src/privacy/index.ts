export * from './contract';
export * from './descriptions';
export * from './rules';
