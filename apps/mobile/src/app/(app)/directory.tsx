export { DirectoryScreen as default } from '../../features/profile/directory-screen';
