import { fitCards } from './fitCards';

it.each([
  [400, 3],
  [200, 3],
  [150, 2],
  [80, 1],
  [40, 0],
])('fills a height of %i with %i cards', (height, expectedCount) => {
  expect(fitCards({ width: 342, height }, 3).cardCount).toBe(expectedCount);
});

it('does not enlarge the cards', () => {
  expect(fitCards({ width: 800, height: 800 }, 3).scale).toBe(1);
});

it('shrinks the cards to a narrow frame', () => {
  expect(fitCards({ width: 272, height: 800 }, 3).scale).toBeCloseTo(0.8, 1);
});
