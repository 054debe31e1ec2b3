import type { IconName } from '../../components';
import type { Rating } from '../../db/records';
import type { ColorName } from '../../theme';

/** From best to worst. */
export const RATINGS = ['green', 'yellow', 'red'] as const satisfies Rating[];

interface RatingStyle {
  icon: IconName;
  fill: ColorName;
  onFill: ColorName;
  soft: ColorName;
  text: ColorName;
}

export const RATING_STYLES: Record<Rating, RatingStyle> = {
  green: {
    icon: 'thumb-up',
    fill: 'green',
    onFill: 'onGreen',
    soft: 'greenSoft',
    text: 'greenText',
  },
  yellow: {
    icon: 'minus-thick',
    fill: 'yellow',
    onFill: 'onYellow',
    soft: 'yellowSoft',
    text: 'yellowText',
  },
  red: { icon: 'thumb-down', fill: 'red', onFill: 'onRed', soft: 'redSoft', text: 'redText' },
};
