import type { Stored } from './store';

/** How far this device has come. */
export interface SyncPosition {
  epoch?: string;
  cursor: number;
  /** False until the whole register has arrived once. Until then any total would be wrong. */
  isComplete: boolean;
  /** The server's clock minus this device's. */
  clockOffset: number;
}

export const syncPositionOf = ({ settings }: Stored): SyncPosition =>
  (settings.get('sync') as SyncPosition | undefined) ?? { cursor: 0, isComplete: false, clockOffset: 0 };

export const serverNow = (stored: Stored): number => Date.now() + syncPositionOf(stored).clockOffset;
