/** Three evenly spaced round numbers, from the top down, that hold these two between them. */
export function scaleAround(low: number, high: number): [top: number, middle: number, bottom: number] {
  const spread = Math.max(high - low, Math.abs(high) / 1000, 2);
  const unit = 10 ** Math.floor(Math.log10(spread / 2));
  const bottom = Math.floor(low / unit) * unit;
  const step = Math.max(1, Math.ceil((high - bottom) / 2 / unit)) * unit;
  return [bottom + 2 * step, bottom + step, bottom];
}
