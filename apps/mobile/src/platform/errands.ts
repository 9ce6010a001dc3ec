import { Platform } from 'react-native';

let underWay = 0;

/** Opens one of the system's own screens, such as a picker, the camera or a question about a permission. */
export async function asErrand<T>(open: () => Promise<T>): Promise<T> {
  underWay++;
  try {
    return await open();
  } finally {
    underWay--;
  }
}

/** Android puts the app in the background for an errand, just as if the owner had left. iOS does not. */
export const isAwayOnErrand = (): boolean => Platform.OS === 'android' && underWay > 0;
