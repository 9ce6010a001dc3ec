/** Three evenly spaced round numbers, from the top down, that hold these two between them. */
export function scaleAround(low: number, high: number): [top: number, middle: number, bottom: number] {
  const spread = Math.max(high - low, Math.abs(high) / 1000, 2);
  for (let power = 10 ** Math.floor(Math.log10(spread / 2)); ; power *= 10) {
    for (const step of [1, 2, 3, 4, 5, 6, 8].map((digit) => digit * power)) {
      const bottom = Math.floor(low / step) * step;
      if (bottom + 2 * step >= high) return [bottom + 2 * step, bottom + step, bottom];
    }
  }
}
