export { ResetScreen as default } from '../features/auth/reset-screen';
