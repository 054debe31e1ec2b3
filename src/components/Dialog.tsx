import { createContext, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../lib/useRequiredContext';
import { createStyles, durations, radii, spacing } from '../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const DialogContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed it. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<DialogProps | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(async (confirmation) => {
    const isConfirmed = await new Promise<boolean>((onAnswer) => {
      setDialog({ ...confirmation, onAnswer });
    });
    setDialog(null);
    return isConfirmed;
  }, []);

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {dialog && <Dialog {...dialog} />}
    </DialogContext>
  );
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay justifyContent="center" onClose={() => onAnswer(false)}>
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        entering={FadeIn.duration(durations.medium)}
        exiting={FadeOut.duration(durations.fast)}
        style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.column}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {message}
          </Text>
        </ScrollView>
        <View style={styles.column}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => onAnswer(false)}
          />
        </View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    flexShrink: 1,
    gap: spacing.xl,
    marginHorizontal: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  column: { gap: spacing.sm },
}));
