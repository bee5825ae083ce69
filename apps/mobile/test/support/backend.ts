export * from '../../../server/test/support/factories';
export * from '../../../server/test/support/photos';
export * from '../../../server/test/support/test-server';
export { JOBS } from '../../../server/src/features';
export { issueInvite } from '../../../server/src/features/auth/invites';
export { seedDemoData } from '../../../../dev/demo/seed-demo-data';
