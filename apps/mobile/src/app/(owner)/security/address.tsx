export { AddressScreen as default } from '../../../features/security/address-screen';
