interface Size {
  width: number;
  height: number;
}

export const CARD_SIZE: Size = { width: 322, height: 80 };
export const CARD_GAP = 8;
/** Room for the tilt and the shadow, on both sides together. */
const MARGIN: Size = { width: 20, height: 32 };
const MIN_LEGIBLE_SCALE = 0.65;

/** Finds the most cards, up to `maxCount`, whose stack fits into `frame` at a legible scale. */
export function fitCards(frame: Size, maxCount: number): { cardCount: number; scale: number } {
  const stackWidth = CARD_SIZE.width + MARGIN.width;
  for (let cardCount = maxCount; cardCount > 0; cardCount--) {
    const stackHeight = cardCount * CARD_SIZE.height + (cardCount - 1) * CARD_GAP + MARGIN.height;
    const scale = Math.min(1, frame.width / stackWidth, frame.height / stackHeight);
    if (scale >= MIN_LEGIBLE_SCALE) return { cardCount, scale };
  }
  return { cardCount: 0, scale: 1 };
}
