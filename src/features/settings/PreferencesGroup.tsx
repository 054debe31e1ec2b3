import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, OptionSheet } from '../../components';
import { useCollection, useCollectionActions, usePreferences } from '../../runtime';
import { CurrencySheet } from '../purchases/CurrencySheet';
import { useSave } from '../shared/useSave';

const LANGUAGES = ['system', 'de', 'en'] as const;

const APPEARANCES = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function PreferencesGroup(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const { updateProfile } = useCollectionActions();
  const profile = useCollection((state) => state.profile);
  const appearance = usePreferences((preferences) => preferences.appearance);
  const setPreferences = usePreferences((preferences) => preferences.setPreferences);
  const [openSheet, setOpenSheet] = useState<'language' | 'currency' | 'appearance' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup title={t('settings.preferences')}>
        <ListRow
          icon="translate"
          title={t('settings.language')}
          value={t(`settings.languages.${profile.language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="cash-multiple"
          title={t('settings.currency')}
          value={profile.currency}
          onPress={() => setOpenSheet('currency')}
        />
        <ListRow
          icon="theme-light-dark"
          title={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </ListGroup>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, title: t(`settings.languages.${value}`) }))}
          selectedValue={profile.language}
          onSelect={(language) => save(updateProfile({ language }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          selectedCurrency={profile.currency}
          onSelect={(currency) => save(updateProfile({ currency }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map(({ value, icon }) => ({
            value,
            icon,
            title: t(`settings.appearances.${value}`),
          }))}
          selectedValue={appearance}
          onSelect={(value) => setPreferences({ appearance: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
