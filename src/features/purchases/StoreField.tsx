import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, TextField, type TextFieldProps } from '../../components';
import { toNameKey } from '../../lib/text';
import { spacing } from '../../theme';
import { type RecentStore, suggestStores } from './recentStores';

const MAX_SUGGESTION_COUNT = 6;

interface StoreFieldProps extends Pick<TextFieldProps, 'error' | 'ref'> {
  value: string;
  onChange(store: string): void;
  recentStores: RecentStore[];
}

export function StoreField({
  value,
  onChange,
  recentStores,
  ...props
}: StoreFieldProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = suggestStores(recentStores, value).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.field}>
      <TextField
        label={t('purchases.store')}
        placeholder={t('purchases.storePlaceholder')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        {...props}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              isSelected={toNameKey(name) === toNameKey(value)}
              onPress={() => onChange(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
