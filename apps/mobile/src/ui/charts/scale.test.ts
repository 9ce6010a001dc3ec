import { scaleAround } from './scale';

test.each([
  [1_166_400, 1_228_639, [1_240_000, 1_200_000, 1_160_000]],
  [-1_266, 104_000, [110_000, 50_000, -10_000]],
  [0, 0, [2, 1, 0]],
  [-5_000, -5_000, [-4_998, -4_999, -5_000]],
])('a line from %d to %d gets a round scale', (low, high, scale) => {
  expect(scaleAround(low, high)).toEqual(scale);
});
