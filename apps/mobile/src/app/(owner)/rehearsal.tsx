export { RehearsalScreen as default } from '../../features/handover/rehearsal-screen';
