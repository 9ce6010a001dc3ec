import type { GuardExits } from './types';

export const guardExits: GuardExits = (ask) => {
  const guard = new AbortController();
  const { signal } = guard;
  const here = window.navigation?.currentEntry?.index ?? 0;

  function onNavigate(event: NavigateEvent) {
    const { key, index } = event.destination;
    // A browser lets Back be held once for each touch, so that no page can trap its reader.
    if (event.navigationType !== 'traverse' || index >= here || !event.cancelable) return;
    event.preventDefault();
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
