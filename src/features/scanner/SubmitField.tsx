import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  type IconName,
  TextField,
  type TextFieldProps,
  usePendingAction,
} from '../../components';
import { sizes, spacing } from '../../theme';

interface SubmitFieldProps extends TextFieldProps {
  submitIcon: IconName;
  submitLabel: string;
  onSubmit(): unknown;
}

/** A field with its submit button beside it, since the number pads of iOS have no return key. */
export function SubmitField({
  submitIcon,
  submitLabel,
  onSubmit,
  ...fieldProps
}: SubmitFieldProps): ReactNode {
  const [submitOnce] = usePendingAction(onSubmit);

  return (
    <View style={styles.row}>
      <TextField
        isLabelHidden
        submitBehavior="submit"
        onSubmitEditing={submitOnce}
        style={styles.field}
        {...fieldProps}
      />
      <IconButton
        icon={submitIcon}
        label={submitLabel}
        variant="primary"
        size={sizes.control}
        onPress={submitOnce}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
