import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Field } from '../../components';
import { type BarcodeError, parseBarcode, type ParsedBarcode } from './parseBarcode';
import { SubmitField } from './SubmitField';

export function ManualEntry({ onSubmit }: { onSubmit(barcode: ParsedBarcode): void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<BarcodeError>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function submitText(): void {
    const result = parseBarcode(text);
    if ('error' in result) {
      setError(result.error);
      return;
    }
    Keyboard.dismiss();
    setText('');
    onSubmit(result);
  }

  return (
    <Field label={t('scanner.manualEntry.label')}>
      <SubmitField
        label={t('scanner.manualEntry.label')}
        placeholder={t('scanner.manualEntry.placeholder')}
        icon="barcode"
        inputMode="numeric"
        value={text}
        onChangeText={changeText}
        error={error && t(`scanner.errors.${error}`)}
        submitIcon="arrow-right"
        submitLabel={t('scanner.manualEntry.submit')}
        onSubmit={submitText}
      />
    </Field>
  );
}
