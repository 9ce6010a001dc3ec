import { useEffect, useRef } from 'react';
import type { UseFocusReturn } from './types';

export const useFocusReturn: UseFocusReturn = (isInFront) => {
  const place = useRef<Element>(null);
  useEffect(() => {
    if (isInFront && place.current instanceof HTMLElement) place.current.focus({ preventScroll: true });
  }, [isInFront]);
  return {
    onFocus() {
      place.current = document.activeElement;
    },
  };
};
