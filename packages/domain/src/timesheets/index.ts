export * from './contract';
export * from './entry-edits';
export * from './pay';
export * from './pay-periods';
export * from './review';
export * from './schemas';
