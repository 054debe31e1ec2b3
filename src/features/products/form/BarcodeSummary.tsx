import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Spinner, Text, useAnnouncement } from '../../../components';
import { spacing } from '../../../theme';
import { formatBarcode } from '../../scanner/formatBarcode';
import type { FormLookup, FormLookupState } from './useFormLookup';

const ICON_SIZE = 20;
const ICON_GAP = 6;
const STATUS_ICONS = {
  found: 'check-circle',
  notFound: 'help-circle-outline',
  dismissed: 'minus-circle-outline',
} as const;

interface BarcodeSummaryProps {
  /** Null when a field shows it. */
  barcode: string | null;
  lookup: FormLookup | null;
}

/** The barcode and the progress of its lookup. */
export function BarcodeSummary({ barcode, lookup }: BarcodeSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      {lookup && <LookupStatus state={lookup.state} />}
      {barcode ? (
        <View style={styles.line}>
          <Icon name="barcode" color="textMuted" size={ICON_SIZE} />
          <Text variant="caption" color="textMuted">
            {formatBarcode(barcode)}
          </Text>
        </View>
      ) : null}
      {lookup && <LookupAction lookup={lookup} />}
    </View>
  );
}

function LookupStatus({ state }: { state: FormLookupState }): ReactNode {
  const { t } = useTranslation();
  const title = t(`lookup.status.${state.status}`);
  const color = state.status === 'found' ? 'primary' : 'text';
  useAnnouncement(title);

  return (
    <View>
      <View style={styles.line}>
        {state.status === 'loading' ? (
          <Spinner />
        ) : (
          <Icon name={STATUS_ICONS[state.status]} color={color} size={ICON_SIZE} />
        )}
        <Text variant="label" color={color} style={styles.title}>
          {title}
        </Text>
      </View>
      {state.status === 'notFound' && (
        <Text variant="caption" color="textMuted" style={styles.cause}>
          {t(`lookup.causes.${state.cause}`)}
        </Text>
      )}
    </View>
  );
}

function LookupAction({ lookup }: { lookup: FormLookup }): ReactNode {
  const { t } = useTranslation();
  if (lookup.state.status === 'loading') return null;

  return (
    <View style={styles.action}>
      {lookup.state.status === 'found' ? (
        <Chip
          icon="close"
          label={t('lookup.wrongProduct')}
          accessibilityLabel={`${t('lookup.wrongProduct')} ${t('lookup.removeData')}`}
          onPress={lookup.dismissResult}
        />
      ) : (
        <Chip icon="refresh" label={t('lookup.retry')} onPress={lookup.retryLookup} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
  title: { flexShrink: 1 },
  cause: { marginStart: ICON_SIZE + ICON_GAP },
  action: { flexDirection: 'row' },
});
