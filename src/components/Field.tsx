import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label?: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A form control with its label above and its hint or error below. */
export function Field({ label, hint, error, children, style }: FieldProps): ReactNode {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" color="redText" size={18} />
          <Text role="alert" variant="caption" color="redText" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
