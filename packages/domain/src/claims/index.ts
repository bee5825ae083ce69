export * from './car-diagram';
export * from './contract';
export * from './labels';
export * from './rules';
export * from './vin';
export * from './vin-extraction';
