export * from './dependent-queries';
export * from './member-contract';
export * from './rules';
export * from './workspace-contract';
