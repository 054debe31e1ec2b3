import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner, Button, Sheet, Text, useConfirmation, useToast } from '../../components';
import { useSessionActions } from '../../runtime';
import { spacing } from '../../theme';
import { useManageSubscriptionUrl } from './useManageSubscriptionUrl';

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { deleteAccount } = useSessionActions();
  const manageUrl = useManageSubscriptionUrl();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setStatus('deleting');
    try {
      await deleteAccount();
      showToast({ message: t('settings.deleteAccount.deleted') });
    } catch {
      setStatus('failed');
    }
  }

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
          onPress={() => void confirmAndDelete()}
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
