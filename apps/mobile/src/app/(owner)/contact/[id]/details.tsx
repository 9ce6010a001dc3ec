export { ContactDetailsScreen as default } from '../../../../features/handover/contact-details-screen';
