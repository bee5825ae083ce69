export { StarterContentScreen as default } from '../../features/starter-content/starter-content-screen';
