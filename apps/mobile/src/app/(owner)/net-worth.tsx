import { ownerScreen } from '../../features/shell/owner-screen';

export default ownerScreen('NetWorthScreen');
