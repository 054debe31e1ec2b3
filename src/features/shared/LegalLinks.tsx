import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '../../components';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useServices } from '../../runtime';
import { spacing } from '../../theme';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { apiUrl } = useServices().config;

  return (
    <View style={styles.links}>
      <TextLink label={t('common.terms')} url={`${apiUrl}/legal/terms?lang=${language}`} />
      <TextLink label={t('common.privacy')} url={`${apiUrl}/legal/privacy?lang=${language}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
