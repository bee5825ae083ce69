export * from './contract';
export * from './rules';
export * from './template-items';
