export { SiteTrainingScreen as default } from '../../../features/overview/site-training-screen';
