export { WarningsScreen as default } from '../../features/handover/warnings-screen';
