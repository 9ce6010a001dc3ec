import type { OnKeyPress } from './types';

// On a phone, typing begins with a touch.
export const onKeyPress: OnKeyPress = () => () => {};
