export { AccessScreen as default } from '../../../../features/handover/access-screen';
