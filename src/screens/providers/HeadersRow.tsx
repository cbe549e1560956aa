import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  BottomSheet,
  Button,
  ButtonPair,
  Footnote,
  FormTextField,
  ListGroup,
  ListItem,
  Section,
} from '../../components';
import type { ProviderForm } from '../../providers';
import { useTranslateFieldError } from './useTranslateFieldError';

const EXAMPLE_HEADER_NAME = 'X-Project-ID';

/** The "Extra headers" row and the sheet that edits them. */
export function HeadersRow() {
  const { t } = useTranslation(['providers', 'common']);
  const translateFieldError = useTranslateFieldError();
  const { control, getValues, trigger } = useFormContext<ProviderForm>();
  const { errors } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({ control, name: 'headers' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const summary =
    fields.length > 0 ? t('headers.count', { count: fields.length }) : t('common:none');

  function addHeader() {
    append({ name: '', value: '' }, { shouldFocus: false });
  }

  function openSheet() {
    if (fields.length === 0) addHeader();
    setIsSheetVisible(true);
  }

  /** Removes blank headers and returns whether the others are valid. */
  function validateHeaders(): Promise<boolean> {
    const blankIndexes = getValues('headers').flatMap(({ name, value }, index) =>
      name.trim() === '' && value.trim() === '' ? [index] : []
    );
    if (blankIndexes.length > 0) remove(blankIndexes);
    return trigger('headers');
  }

  function closeSheet() {
    setIsSheetVisible(false);
    void validateHeaders();
  }

  async function closeSheetIfValid() {
    if (await validateHeaders()) setIsSheetVisible(false);
  }

  return (
    <>
      <ListItem
        title={t('headers.title')}
        value={errors.headers ? undefined : summary}
        trailing={errors.headers && <Badge tone="error" label={t('headers.invalid')} />}
        chevron
        onPress={openSheet}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title={t('headers.title')}
        subtitle={t('headers.subtitle')}
        footer={
          <ButtonPair>
            <Button label={t('headers.add')} icon={Plus} variant="outlined" onPress={addHeader} />
            <Button label={t('common:done')} onPress={closeSheetIfValid} />
          </ButtonPair>
        }
      >
        {fields.map((field, index) => (
          <Section
            key={field.id}
            title={t('headers.section', { number: index + 1 })}
            action={{ label: t('headers.remove'), onPress: () => remove(index) }}
          >
            <ListGroup>
              <FormTextField
                control={control}
                name={`headers.${index}.name`}
                label={t('headers.name')}
                placeholder={EXAMPLE_HEADER_NAME}
                error={translateFieldError(errors.headers?.[index]?.name)}
                mono
              />
              <FormTextField
                control={control}
                name={`headers.${index}.value`}
                label={t('headers.value')}
                error={translateFieldError(errors.headers?.[index]?.value)}
                secret="key"
              />
            </ListGroup>
          </Section>
        ))}
        <Footnote icon={LockKeyhole}>{t('headers.keystoreNote')}</Footnote>
      </BottomSheet>
    </>
  );
}
