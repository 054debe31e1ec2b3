import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { Field, Text } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { CODE_LENGTH, parseCodeInput } from './parseCodeInput';

interface CodeInputProps {
  code: string;
  error: string | undefined;
  onChange(code: string): void;
}

export function CodeInput({ code, error, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Field error={error} hint={t('auth.code.hint')}>
      <CodeField
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        cellCount={CODE_LENGTH}
        // The default, `cellCount`, would cut off a pasted "123 456".
        maxLength={undefined}
        // Android offers no Paste menu while the caret is hidden.
        caretHidden={code !== ''}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              isFocused && styles.focusedCell,
              Boolean(error) && styles.invalidCell,
            ]}
          >
            <Text variant="headline">{symbol}</Text>
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { gap: spacing.sm, marginBottom: spacing.xs },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 62,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focusedCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.red },
}));
