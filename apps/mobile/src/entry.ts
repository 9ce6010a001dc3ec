import 'expo-router/entry';
import { startUp } from './features/shell/start-up';

// Ahead of the router's first render. If it fails, the root layout tries again and shows why.
startUp().catch(() => {});
