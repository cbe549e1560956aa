import type { ProviderForm } from '../../providers';

/** Removes the key and the headers whose values come from `savedForm`, and keeps new ones. */
export function removeSavedSecrets(savedForm: ProviderForm, form: ProviderForm): ProviderForm {
  const savedSecrets = [savedForm.apiKey, ...savedForm.headers.map(header => header.value)];
  return {
    ...form,
    apiKey: savedSecrets.includes(form.apiKey) ? '' : form.apiKey,
    headers: form.headers.filter(header => !savedSecrets.includes(header.value)),
  };
}
