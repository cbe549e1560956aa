import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Footnote, FormTextField, ListGroup, NumberField, Section } from '../../components';
import type { ModelCapability } from '../../core';
import { modelSettingsSchema, type ModelSettings, type ModelSettingsForm } from '../../providers';
import { useTranslateFieldError } from '../providers/useTranslateFieldError';
import { CapabilityGrid } from './CapabilityGrid';
import { LongTextRow } from './LongTextRow';
import { ParameterFields } from './ParameterFields';

const priceNames = ['inputPricePerMillionTokens', 'outputPricePerMillionTokens'] as const;

interface ModelSettingsFieldsProps {
  form: UseFormReturn<ModelSettingsForm, unknown, ModelSettings>;
  supportedCapabilities: ModelCapability[];
}

export function ModelSettingsFields({ form, supportedCapabilities }: ModelSettingsFieldsProps) {
  const { t } = useTranslation('models');
  const translateFieldError = useTranslateFieldError();
  const values = form.watch();

  function changeValues(changes: Partial<ModelSettingsForm>) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof ModelSettingsForm, value, { shouldDirty: true });
    }
  }

  function validateExtraBody(text: string) {
    return translateFieldError(
      modelSettingsSchema.shape.extraBody.safeParse(text).error?.issues[0]
    );
  }

  return (
    <>
      <ListGroup>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('settings.displayName')}
          error={translateFieldError(form.formState.errors.displayName)}
          enterKeyHint="done"
        />
      </ListGroup>
      <Section title={t('settings.capabilities')}>
        <CapabilityGrid
          options={supportedCapabilities}
          value={values.caps}
          onChange={caps => changeValues({ caps })}
        />
      </Section>
      <Section title={t('settings.defaults')}>
        <ListGroup>
          <ParameterFields values={values} onChange={changeValues} />
          <LongTextRow
            title={t('settings.systemPrompt')}
            placeholder={t('settings.systemPromptPlaceholder')}
            value={values.systemPrompt}
            onSubmit={systemPrompt => changeValues({ systemPrompt })}
          />
        </ListGroup>
        <Footnote>{t('settings.autoNote')}</Footnote>
      </Section>
      <Section title={t('settings.prices')} detail={t('settings.optional')}>
        <ListGroup>
          {priceNames.map(name => (
            <NumberField
              key={name}
              label={t(`settings.${name}`)}
              placeholder={t('settings.noPrice')}
              prefix="$"
              min={0}
              fractionDigits={2}
              optional
              value={values[name]}
              onChange={price => changeValues({ [name]: price })}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('settings.advanced')}>
        <ListGroup>
          <LongTextRow
            title={t('settings.extraBody')}
            hint={t('settings.extraBodyHint')}
            mono
            value={values.extraBody}
            validate={validateExtraBody}
            onSubmit={extraBody => changeValues({ extraBody })}
          />
        </ListGroup>
      </Section>
    </>
  );
}
