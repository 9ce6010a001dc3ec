export { UpdateRoundScreen as default } from '../../features/assets/update-round-screen';
