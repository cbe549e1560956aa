import { useTranslation } from 'react-i18next';

import { NumberField, SliderField } from '../../components';
import type { ModelParameters } from '../../core';
import { modelParametersSchema, parameterRanges } from '../../providers';
import { useTranslateFieldError } from '../providers/useTranslateFieldError';
import { ReasoningEffortRow } from './ReasoningEffortRow';

interface ParameterFieldsProps {
  values: ModelParameters;
  /** Reports invalid edits too. Check `values` with `modelParametersSchema` before saving them. */
  onChange: (changes: Partial<ModelParameters>) => void;
  /** The model's own parameters, when `values` override them for one chat. */
  defaults?: ModelParameters;
}

/** The rows for a model's parameters. The caller wraps them in a `ListGroup`. */
export function ParameterFields({ values, onChange, defaults }: ParameterFieldsProps) {
  const { t } = useTranslation('models');
  const translateFieldError = useTranslateFieldError();
  const issues = modelParametersSchema.safeParse(values).error?.issues;

  function getFieldProps(name: keyof typeof parameterRanges) {
    return {
      ...parameterRanges[name],
      label: t(`parameters.${name}`),
      value: values[name],
      defaultValue: defaults?.[name],
      error: translateFieldError(issues?.find(issue => issue.path[0] === name)),
    };
  }

  return (
    <>
      <SliderField
        {...getFieldProps('temperature')}
        step={0.1}
        fractionDigits={1}
        optional
        onChange={temperature => onChange({ temperature })}
      />
      <SliderField
        {...getFieldProps('topP')}
        step={0.01}
        fractionDigits={2}
        optional
        onChange={topP => onChange({ topP })}
      />
      <NumberField
        {...getFieldProps('maxTokens')}
        optional
        onChange={maxTokens => onChange({ maxTokens })}
      />
      <NumberField
        {...getFieldProps('contextLimit')}
        onChange={contextLimit => onChange({ contextLimit: contextLimit ?? NaN })}
      />
      <ReasoningEffortRow
        value={values.reasoningEffort}
        defaultValue={defaults?.reasoningEffort}
        onChange={reasoningEffort => onChange({ reasoningEffort })}
      />
    </>
  );
}
