export { NewSwapScreen as default } from '../../../features/schedule/swaps/new-swap-screen';
