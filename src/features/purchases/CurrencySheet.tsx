import { FlashList } from '@shopify/flash-list';
import { uniq } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider, OptionRow, SearchField, Sheet, Text } from '../../components';
import { useLanguage } from '../../i18n/LanguageProvider';
import { foldText } from '../../lib/foldText';
import { spacing } from '../../theme';
import { CURRENCY_CODES, getCurrencyName } from './currencies';

interface CurrencySheetProps {
  selectedCurrency: string;
  onSelect(currency: string): void;
  onClose(): void;
}

export function CurrencySheet({
  selectedCurrency,
  onSelect,
  onClose,
}: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const currencies = useMemo(
    () =>
      uniq([selectedCurrency, ...CURRENCY_CODES]).map((code) => ({
        code,
        name: getCurrencyName(code, language),
      })),
    [language, selectedCurrency],
  );
  const queryKey = foldText(query.trim());
  const matches = currencies.filter(({ code, name }) =>
    foldText(`${code} ${name}`).includes(queryKey),
  );

  return (
    <Sheet title={t('purchases.currency')} onClose={onClose} isFullHeight>
      <SearchField label={t('purchases.searchCurrency')} value={query} onChangeText={setQuery} />
      <Card isFlush style={styles.list}>
        <FlashList
          data={matches}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text color="textMuted" align="center" style={styles.noMatches}>
              {t('purchases.noCurrencyMatches')}
            </Text>
          }
          renderItem={({ item: { code, name } }) => (
            <OptionRow
              title={name}
              subtitle={code}
              isSelected={code === selectedCurrency}
              onPress={() => {
                onClose();
                onSelect(code);
              }}
            />
          )}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  noMatches: { padding: spacing.xl },
});
