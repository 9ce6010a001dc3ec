export { CloseScreen as default } from '../../../../features/assets/close-screen';
