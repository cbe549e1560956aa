import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useExclusiveTask } from '../../components';
import type { Provider } from '../../core';
import {
  createProviderForm,
  createProviderFormSchema,
  isKeyMovingToNewOrigin,
  saveProvider,
  type ProviderForm,
  type ProviderPreset,
} from '../../providers';
import { useServices } from '../../state/hooks';
import { useAddressConfirmation } from './AddressConfirmation';
import { removeSavedSecrets } from './removeSavedSecrets';

export interface SavedProviderForm {
  providerId: string;
  values: ProviderForm;
}

/** The editor's form. A new provider has no `providerId` until its first save. */
export function useProviderForm(
  preset: ProviderPreset,
  initialSavedForm: SavedProviderForm | null
) {
  const services = useServices();
  const runExclusiveTask = useExclusiveTask();
  const { question, confirmAddress } = useAddressConfirmation();
  const [savedForm, setSavedForm] = useState(initialSavedForm);
  const form = useForm<ProviderForm>({
    defaultValues: initialSavedForm?.values ?? createProviderForm(preset),
    resolver: zodResolver(createProviderFormSchema(preset)),
  });

  /** Returns the values to save, or `null` when the user has cancelled or must enter a new key. */
  async function confirmValues(values: ProviderForm): Promise<ProviderForm | null> {
    const decision = await confirmAddress({
      savedUrl: savedForm?.values.baseUrl ?? null,
      url: values.baseUrl,
      movesSecret: savedForm !== null && isKeyMovingToNewOrigin(savedForm.values, values),
    });
    if (decision === 'cancel') return null;
    if (decision === 'proceed' || !savedForm) return values;

    const remainingValues = removeSavedSecrets(savedForm.values, values);
    form.reset(remainingValues, { keepDefaultValues: true });
    return (await form.trigger()) ? remainingValues : null;
  }

  /** Validates, confirms and saves the form, then calls `onSaved`. */
  function submitForm(onSaved: (provider: Provider) => void): void {
    const submit = form.handleSubmit(async enteredValues => {
      const values = await confirmValues(enteredValues);
      if (!values) return;
      const target = savedForm ? { providerId: savedForm.providerId } : { presetId: preset.id };
      const provider = await saveProvider(services, target, values);
      setSavedForm({ providerId: provider.id, values });
      form.reset(values);
      onSaved(provider);
    });
    runExclusiveTask(submit);
  }

  return { form, providerId: savedForm?.providerId, addressQuestion: question, submitForm };
}
