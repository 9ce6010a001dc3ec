export { HistoryScreen as default } from '../../features/handover/history-screen';
