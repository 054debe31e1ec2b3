import { clamp } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components';
import { formatDate, formatPrice } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/LanguageProvider';
import { createStyles, typography } from '../../../theme';
import type { ChartLayout } from './chartLayout';

export const DATE_LABEL_WIDTH = 68;

interface ChartAxesProps {
  layout: ChartLayout;
  currency: string;
  /** Where the grid lines start, right of the price labels. */
  gridLeft: number;
  width: number;
}

/** The labels keep their size under large text; the chart's summary and list say the same. */
export function ChartAxes({ layout, currency, gridLeft, width }: ChartAxesProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();

  return (
    <>
      {layout.priceTicks.map(({ y, price }) => (
        <Fragment key={price}>
          <View style={[styles.gridLine, { top: y, left: gridLeft }]} />
          <Text
            variant="axis"
            color="textMuted"
            allowFontScaling={false}
            style={[styles.priceLabel, { top: y - typography.axis.lineHeight / 2 }]}
          >
            {formatPrice(price, currency, language)}
          </Text>
        </Fragment>
      ))}
      {layout.dateTicks.map(({ x, date }) => (
        <Text
          key={date}
          variant="axis"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={[
            styles.dateLabel,
            { left: clamp(x - DATE_LABEL_WIDTH / 2, 0, width - DATE_LABEL_WIDTH * 0.8) },
          ]}
        >
          {formatDate(date, language, layout.dateStyle)}
        </Text>
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  gridLine: { position: 'absolute', right: 0, height: 1, backgroundColor: colors.border },
  priceLabel: { position: 'absolute', left: 0 },
  dateLabel: { position: 'absolute', bottom: 0, width: DATE_LABEL_WIDTH },
}));
