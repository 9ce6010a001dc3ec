import { type ReactNode, useDeferredValue } from 'react';

/** Its children follow a change a frame or two after the rest of the screen, which then need not wait for them. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(children);
