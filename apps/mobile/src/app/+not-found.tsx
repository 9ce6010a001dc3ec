export { Missing as default } from '../features/shell/missing';
