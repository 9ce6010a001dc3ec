import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Session } from '../../data/session';
import { links } from '../../platform/links';

let awaited = '/';

/** Keeps the link that came while nobody was signed in, which the router drops on its way to the sign-in. */
export function useAwaitedLink(status: Session['status']): void {
  const first = useRef(links.first());
  useEffect(() => {
    if (status === 'loading') return;
    const link = first.current;
    // Or a sign-in after the next sign-out would lead there again.
    first.current = '/';
    if (status === 'signed-in') return;
    awaited = link;
    return links.onNext((path) => {
      awaited = path;
    });
  }, [status]);
}

export function followAwaitedLink(): void {
  if (awaited !== '/') router.navigate(awaited);
  awaited = '/';
}
