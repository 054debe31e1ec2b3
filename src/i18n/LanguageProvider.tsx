import { type ReactNode, useLayoutEffect, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { getLocales } from 'react-native-localize';

import { createI18n } from './createI18n';
import type { Language } from './resources';

interface LanguageProviderProps {
  preference: Language | 'system';
  children: ReactNode;
}

function getDeviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'de' ? 'de' : 'en';
}

export function LanguageProvider({ preference, children }: LanguageProviderProps): ReactNode {
  const language = preference === 'system' ? getDeviceLanguage() : preference;
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
