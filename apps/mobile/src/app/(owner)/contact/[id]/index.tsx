export { DisclosureScreen as default } from '../../../../features/handover/disclosure-screen';
