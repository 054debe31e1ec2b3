import { clamp } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Text } from '../../../components';
import { formatDate, formatPrice } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/LanguageProvider';
import type { Purchase } from '../../../runtime';
import { createStyles, typography } from '../../../theme';
import type { ChartLayout } from './chartLayout';

const CHARACTER_WIDTH = 6.5;
const DATE_LABEL_WIDTH = 68;
const MAX_FONT_SCALE = 1.5;

interface LabelSizes {
  priceWidth: number;
  dateWidth: number;
  height: number;
}

/** The label sizes at the user's text size, for prices up to that of `highestPurchase`. */
export function useLabelSizes(highestPurchase: Purchase): LabelSizes {
  const { price, currency } = highestPurchase;
  const language = useLanguage();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // One character spare, since the top tick can have a digit more than the highest price.
  const characterCount = formatPrice(price, currency, language).length + 1;

  return {
    priceWidth: characterCount * CHARACTER_WIDTH * scale,
    dateWidth: DATE_LABEL_WIDTH * scale,
    height: typography.axis.lineHeight * scale,
  };
}

interface ChartAxesProps {
  layout: ChartLayout;
  currency: string;
  labelSizes: LabelSizes;
  width: number;
}

export function ChartAxes({ layout, currency, labelSizes, width }: ChartAxesProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const { priceWidth, dateWidth, height } = labelSizes;

  return (
    <>
      {layout.priceTicks.map(({ y, price }) => (
        <Fragment key={price}>
          <View style={[styles.gridLine, { top: y, left: priceWidth }]} />
          <AxisLabel
            text={formatPrice(price, currency, language)}
            frame={{ left: 0, top: y - height / 2 }}
          />
        </Fragment>
      ))}
      {layout.dateTicks.map(({ x, date }) => (
        <AxisLabel
          key={date}
          text={formatDate(date, language, layout.dateStyle)}
          frame={{
            left: clamp(x - dateWidth / 2, 0, width - dateWidth * 0.85),
            bottom: 0,
            width: dateWidth,
          }}
        />
      ))}
    </>
  );
}

function AxisLabel({ text, frame }: { text: string; frame: ViewStyle }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.label, frame]}>
      <Text variant="axis" color="textMuted" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  gridLine: { position: 'absolute', right: 0, height: 1, backgroundColor: colors.border },
  label: { position: 'absolute' },
}));
