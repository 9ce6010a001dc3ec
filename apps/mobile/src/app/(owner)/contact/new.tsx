export { AddContactScreen as default } from '../../../features/handover/add-contact-screen';
