import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../../components';
import { RatingPicker } from '../../rating/RatingPicker';
import { FormTextField } from '../../shared/FormTextField';
import { TagsField } from './tags/TagsField';
import type { ProductFormController } from './useProductForm';

export function ProductFields({
  control,
  trackField,
}: Pick<ProductFormController, 'control' | 'trackField'>): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <View onLayout={trackField('name')}>
        <FormTextField
          control={control}
          name="name"
          label={t('productForm.name')}
          placeholder={t('productForm.namePlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
        />
      </View>
      <View onLayout={trackField('brand')}>
        <FormTextField
          control={control}
          name="brand"
          label={t('productForm.brand')}
          placeholder={t('productForm.brandPlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </View>
      <View onLayout={trackField('rating')}>
        <Controller
          control={control}
          name="rating"
          render={({ field, fieldState }) => (
            <Field label={t('rating.question')} error={fieldState.error?.message}>
              <RatingPicker value={field.value} onChange={field.onChange} />
            </Field>
          )}
        />
      </View>
      <View onLayout={trackField('tags')}>
        <Controller
          control={control}
          name="tags"
          render={({ field, fieldState }) => (
            <TagsField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </View>
      <View onLayout={trackField('notes')}>
        <FormTextField
          control={control}
          name="notes"
          label={t('productForm.notes')}
          placeholder={t('productForm.notesPlaceholder')}
          multiline
        />
      </View>
    </>
  );
}
