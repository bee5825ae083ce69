export * from './endpoint';
export * from './error';
export * from './pagination';
export * from './request';
export * from './shared-file';
