export * from './common-strings';
export * from './errors';
export * from './locale';
export * from './strings';
export * from './text';
export * from './use-format';
