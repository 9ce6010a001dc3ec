export { PreviewScreen as default } from '../../../../features/handover/preview-screen';
