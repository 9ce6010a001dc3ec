import type { Links } from './types';

export const links: Links = {
  // With two slashes left in front, the router would take it for another site.
  first: () => location.pathname.replace(/^\/app\/*/, '/') + location.search,
  // In a browser, each link starts the app anew.
  onNext: () => () => {},
};
