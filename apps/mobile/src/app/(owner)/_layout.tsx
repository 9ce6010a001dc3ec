export { OwnerLayout as default } from '../../features/shell/owner-layout';
