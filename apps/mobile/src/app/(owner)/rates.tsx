export { OwnRatesScreen as default } from '../../features/settings/own-rates-screen';
