// The parts that damage claims and incident reports share.
export * from './instant-field';
export * from './report-dateline';
export * from './report-form';
export * from './report-timeline';
export * from './strings';
