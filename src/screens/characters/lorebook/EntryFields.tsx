import {
  useController,
  useFormState,
  useWatch,
  type Control,
  type UseFormSetFocus,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { entryNumberRange, findUnsupportedKey, type EntryForm } from '../../../characters';
import {
  Footnote,
  FormTextField,
  ListGroup,
  NumberField,
  Section,
  SwitchRow,
} from '../../../components';

interface FieldProps<Name extends keyof EntryForm> {
  control: Control<EntryForm>;
  name: Name;
}

interface EntryFieldsProps {
  control: Control<EntryForm>;
  setFocus: UseFormSetFocus<EntryForm>;
}

export function EntryFields({ control, setFocus }: EntryFieldsProps) {
  const { t } = useTranslation('characters');
  const { errors } = useFormState({ control, name: 'keys' });
  const [keys, secondaryKeys] = useWatch({ control, name: ['keys', 'secondaryKeys'] });

  function getPatternWarning(keysText: string): string | undefined {
    const key = findUnsupportedKey(keysText);
    return key && t('entry.unsupportedKey', { key });
  }

  return (
    <>
      <ListGroup>
        <FormTextField
          control={control}
          name="title"
          label={t('entry.title')}
          placeholder={t('entry.optional')}
          onNext={() => setFocus('keys')}
        />
        <FormTextField
          control={control}
          name="keys"
          label={t('entry.keys')}
          placeholder={t('entry.keysPlaceholder')}
          error={errors.keys && t('entry.keysRequired')}
          hint={getPatternWarning(keys)}
          autoCapitalize="none"
          onNext={() => setFocus('content')}
        />
        <FormTextField
          control={control}
          name="content"
          label={t('entry.content')}
          placeholder={t('entry.contentPlaceholder')}
          multiline
        />
      </ListGroup>
      <Section title={t('entry.matching')}>
        <ListGroup>
          <EntrySwitch control={control} name="isConstant" />
          <EntrySwitch control={control} name="isCaseSensitive" />
          <FormTextField
            control={control}
            name="secondaryKeys"
            label={t('entry.secondaryKeys')}
            placeholder={t('entry.optional')}
            hint={getPatternWarning(secondaryKeys)}
            autoCapitalize="none"
            enterKeyHint="done"
          />
        </ListGroup>
      </Section>
      <Section title={t('entry.placement')}>
        <ListGroup>
          <EntrySwitch control={control} name="precedesCharacter" />
          <EntryNumberField control={control} name="insertionOrder" />
          <EntryNumberField control={control} name="priority" />
        </ListGroup>
        <Footnote>{t('entry.placementHint')}</Footnote>
      </Section>
    </>
  );
}

function EntrySwitch({
  control,
  name,
}: FieldProps<'isConstant' | 'isCaseSensitive' | 'precedesCharacter'>) {
  const { t } = useTranslation('characters');
  // Whether `keys` is required depends on `isConstant`.
  const { field } = useController({ control, name, rules: { deps: 'keys' } });
  return (
    <SwitchRow title={t(`entry.${name}`)} value={field.value} onValueChange={field.onChange} />
  );
}

function EntryNumberField({ control, name }: FieldProps<'insertionOrder' | 'priority'>) {
  const { t } = useTranslation('characters');
  const { field } = useController({ control, name });
  return (
    <NumberField
      label={t(`entry.${name}`)}
      optional={name === 'priority'}
      value={field.value}
      onChange={field.onChange}
      {...entryNumberRange}
    />
  );
}
