import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../../components';
import { createStyles, spacing } from '../../theme';

/** Shown outside navigation, after a crash or when the phone's storage cannot be opened. */
export function RecoveryScreen({ onRetry }: { onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="cart-off"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{ label: t('common.recovery.action'), icon: 'refresh', onPress: onRetry }}
      />
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, padding: spacing.gutter, backgroundColor: colors.background },
}));
