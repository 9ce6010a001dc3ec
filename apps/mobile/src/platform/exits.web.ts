import type { GuardExits } from './types';

export const guardExits: GuardExits = (ask) => {
  const guard = new AbortController();
  const { signal } = guard;

  function onNavigate(event: NavigateEvent) {
    // A browser lets Back be held once for each touch, so that no page can trap its reader.
    if (!ask || event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    const { key } = event.destination;
    ask(() => {
      guard.abort();
      window.navigation.traverseTo(key);
    });
  }

  // Before a reload or a closed tab, the browser asks in its own words.
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener('navigate', onNavigate, { signal });
  return () => guard.abort();
};
