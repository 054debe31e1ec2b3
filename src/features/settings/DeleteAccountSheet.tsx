import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner, Button, Sheet, Text } from '../../components';
import { spacing } from '../../theme';
import { useManageSubscriptionUrl } from './useManageSubscriptionUrl';

export type DeletionStatus = 'idle' | 'deleting' | 'failed';

interface DeleteAccountSheetProps {
  status: DeletionStatus;
  onDelete(): void;
  onClose(): void;
}

export function DeleteAccountSheet({
  status,
  onDelete,
  onClose,
}: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const manageUrl = useManageSubscriptionUrl();

  return (
    <Sheet title={t('settings.deleteAccount.action')} onClose={onClose}>
      <Text color="textMuted" style={styles.message}>
        {t('settings.deleteAccount.message')}
      </Text>
      {manageUrl === null ? (
        // A subscription in the other platform's store is invisible to this phone.
        <Banner icon="crown-outline" message={t('settings.deleteAccount.possibleSubscription')} />
      ) : (
        <Banner
          icon="crown-outline"
          tone="warning"
          message={t('settings.deleteAccount.activeSubscription')}
          action={{ label: t('settings.plan.manage'), onPress: () => Linking.openURL(manageUrl) }}
        />
      )}
      <View style={styles.actions}>
        {status === 'failed' && (
          <Banner
            icon="alert-circle-outline"
            tone="danger"
            message={t('settings.deleteAccount.failed')}
          />
        )}
        <Button
          label={t('settings.deleteAccount.action')}
          variant="danger"
          isLoading={status === 'deleting'}
          onPress={onDelete}
        />
        <Button
          label={t('settings.deleteAccount.cancel')}
          variant="outline"
          isDisabled={status === 'deleting'}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
  actions: { gap: spacing.sm },
});
