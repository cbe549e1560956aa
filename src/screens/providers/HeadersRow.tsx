import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, useFormContext, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  BottomSheet,
  Button,
  ButtonPair,
  Footnote,
  ListGroup,
  ListItem,
  Section,
  TextField,
} from '../../components';
import type { ProviderForm } from '../../providers';
import { useTranslateFieldError } from './useTranslateFieldError';

type Header = ProviderForm['headers'][number];

const EXAMPLE_HEADER_NAME = 'X-Project-ID';

/** The "Extra headers" row and the sheet that edits them. */
export function HeadersRow() {
  const { t } = useTranslation(['providers', 'common']);
  const { control, trigger } = useFormContext<ProviderForm>();
  // One controller holds the whole list: a closing sheet still renders the rows that were just
  // removed, and controllers of their own would register them again.
  const { field, formState } = useController({ control, name: 'headers' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const headers = field.value;
  const errors = formState.errors.headers;
  const summary =
    headers.length > 0 ? t('headers.count', { count: headers.length }) : t('common:none');

  function addHeader() {
    field.onChange([...headers, { name: '', value: '' }]);
  }

  function changeHeaders(nextHeaders: Header[]) {
    field.onChange(nextHeaders);
    if (errors) void trigger('headers');
  }

  function openSheet() {
    if (headers.length === 0) addHeader();
    setIsSheetVisible(true);
  }

  /** Removes blank headers and returns whether the others are valid. */
  function validateHeaders(): Promise<boolean> {
    field.onChange(headers.filter(({ name, value }) => name.trim() !== '' || value.trim() !== ''));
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
        value={errors ? undefined : summary}
        trailing={errors && <Badge tone="error" label={t('headers.invalid')} />}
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
        {headers.map((header, index) => (
          <Section
            key={index}
            title={t('headers.section', { number: index + 1 })}
            action={{
              label: t('headers.remove'),
              onPress: () => changeHeaders(headers.toSpliced(index, 1)),
            }}
          >
            <HeaderFields
              header={header}
              errors={errors?.[index]}
              onChange={nextHeader => changeHeaders(headers.toSpliced(index, 1, nextHeader))}
            />
          </Section>
        ))}
        <Footnote icon={LockKeyhole}>{t('headers.keystoreNote')}</Footnote>
      </BottomSheet>
    </>
  );
}

interface HeaderFieldsProps {
  header: Header;
  errors: Partial<Record<keyof Header, FieldError>> | undefined;
  onChange: (header: Header) => void;
}

function HeaderFields({ header, errors, onChange }: HeaderFieldsProps) {
  const { t } = useTranslation('providers');
  const translateFieldError = useTranslateFieldError();
  return (
    <ListGroup>
      <TextField
        label={t('headers.name')}
        placeholder={EXAMPLE_HEADER_NAME}
        value={header.name}
        onChangeText={name => onChange({ ...header, name })}
        error={translateFieldError(errors?.name)}
        mono
      />
      <TextField
        label={t('headers.value')}
        value={header.value}
        onChangeText={value => onChange({ ...header, value })}
        error={translateFieldError(errors?.value)}
        secret="key"
      />
    </ListGroup>
  );
}
