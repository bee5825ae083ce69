export * from './contract';
export * from './punches';
export * from './rules';
