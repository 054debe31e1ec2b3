import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';

import { createStyles, radii, sizes, spacing, typography, useTheme } from '../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { getMaxFontScale, Text } from './Text';
import { Touchable } from './Touchable';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style'>, Pick<FieldProps, 'hint' | 'error' | 'style'> {
  label: string;
  /** Leaves `label` to screen readers, where the placeholder already says it. */
  isLabelHidden?: boolean;
  variant?: 'text' | 'search' | 'amount';
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  variant = 'text',
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          variant === 'search' && styles.searchBox,
          variant === 'amount' && styles.amountBox,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={getMaxFontScale(variant === 'amount' ? 'amount' : 'body')}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            variant === 'amount' && styles.amountInput,
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface PickerFieldProps {
  label: string;
  value: string;
  icon: IconName;
  onPress(): void;
}

/** Looks like a text field, and opens a picker instead of the keyboard. */
export function PickerField({ label, value, icon, onPress }: PickerFieldProps): ReactNode {
  const styles = useStyles();

  return (
    <Field label={label}>
      <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.box}>
        <Text style={styles.pickerValue}>{value}</Text>
        <Icon name={icon} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  searchBox: { minHeight: 48, paddingEnd: 0, borderColor: colors.border, borderRadius: radii.xl },
  amountBox: { borderRadius: radii.lg },
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.red, boxShadow: `inset 0 0 0 1px ${colors.red}` },
  // No lineHeight: it shifts the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  amountInput: { fontSize: typography.amount.fontSize, fontWeight: typography.amount.fontWeight },
  multilineInput: { minHeight: 76, maxHeight: 132, textAlignVertical: 'top' },
  pickerValue: { flex: 1, paddingVertical: spacing.md },
}));
