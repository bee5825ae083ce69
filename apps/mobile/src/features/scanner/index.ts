export * from './scanner-screen';
