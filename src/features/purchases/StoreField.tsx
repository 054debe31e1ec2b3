import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, TextField } from '../../components';
import { toNameKey } from '../../lib/text';
import { spacing } from '../../theme';
import { type RecentStore, suggestStores } from './recentStores';

const MAX_SUGGESTION_COUNT = 6;

/** Edits `store` of the surrounding <FormProvider>. */
export function StoreField({ recentStores }: { recentStores: RecentStore[] }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ store: string }>({ name: 'store' });
  const { ref, value, onChange } = field;
  const suggestions = suggestStores(recentStores, value).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={t('purchases.store')}
        placeholder={t('purchases.storePlaceholder')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        error={fieldState.error?.message}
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
