export { PauseScreen as default } from '../../features/handover/pause-screen';
