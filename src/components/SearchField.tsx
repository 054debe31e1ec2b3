import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'style'> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      variant="search"
      icon="magnify"
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
