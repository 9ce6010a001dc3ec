export { AuthenticatorScreen as default } from '../../../features/security/authenticator-screen';
