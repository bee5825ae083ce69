export { WorkspaceScreen as default } from '../../../features/admin/workspace/workspace-screen';
