export { HandoverScreen as default } from '../../../features/handover/handover-screen';
