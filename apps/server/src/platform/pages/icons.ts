import type { AssetGroup } from '@organizer/core/register/kinds';
import { type Html, html } from '../html';

/** Outlines on a grid of 24, in the manner of the app's icons. */
const outlines = {
  logo: 'M12 12a5 5 0 1 1 .01.01M12 12l-8.5 8.5M6.5 17.5 9 20',
  property: 'M3 10l9-7.5 9 7.5v11H3zM9 21v-8h6v8',
  investment: 'M2 17l7-7 4 5 9-8M16 7h6v6',
  bank: 'M3 8l9-5 9 5zM6 12v5M10 12v5M14 12v5M18 12v5M3 21h18',
  insurance: 'M2 13a10 10 0 0 1 20 0zM12 13v6.5a2 2 0 0 0 4 0',
  other: 'M7 4h10l5 6-10 11L2 10zM2 10h20M10 4l-2 6 4 11 4-11-2-6',
  cash: 'M2 6h20v12H2zM10 12a2 2 0 1 0 4 0 2 2 0 1 0-4 0M6 12h.01M18 12h.01',
  liability: 'M5 3h14v18l-3.5-2-3.5 2-3.5-2L5 21zM9 8h6M9 12h6',
  document: 'M5 2h9l5 5v15H5zM14 2v5h5M9 13h6M9 17h6',
  download: 'M12 3v12M7 10l5 5 5-5M4 16v5h16v-5',
  clock: 'M2 12a10 10 0 1 0 20 0 10 10 0 1 0-20 0M12 7v5l4 2',
  alert: 'M2 12a10 10 0 1 0 20 0 10 10 0 1 0-20 0M12 7v6M12 17h.01',
} satisfies Record<AssetGroup, string> & Record<string, string>;

export const icon = (name: keyof typeof outlines): Html =>
  html`<svg class="${name}" viewBox="0 0 24 24" aria-hidden="true"><path d="${outlines[name]}"/></svg>`;
