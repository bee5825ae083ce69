export * from './asset-contract';
export * from './pm-plan-contract';
export * from './rules';
export * from './work-order-contract';
