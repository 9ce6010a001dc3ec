import { Appearance } from 'react-native';
import type { ApplyScheme } from './types';

export const applyScheme: ApplyScheme = (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified');
