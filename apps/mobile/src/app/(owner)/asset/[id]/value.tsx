export { ValueScreen as default } from '../../../../features/assets/value-screen';
