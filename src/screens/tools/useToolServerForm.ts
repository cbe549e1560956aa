import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useExclusiveTask } from '../../components';
import { useServices } from '../../state/hooks';
import {
  createToolServer,
  emptyToolServerForm,
  isAuthMovingToNewOrigin,
  toolServerFormSchema,
  updateToolServer,
  type ToolServerForm,
} from '../../tools';
import { useAddressConfirmation } from '../providers/AddressConfirmation';

export interface SavedToolServerForm {
  serverId: string;
  values: ToolServerForm;
}

/** The editor's form. A new server has no `serverId` until its first save. */
export function useToolServerForm(initialSavedForm: SavedToolServerForm | null) {
  const services = useServices();
  const runExclusiveTask = useExclusiveTask();
  const { question, confirmAddress } = useAddressConfirmation();
  const [savedForm, setSavedForm] = useState(initialSavedForm);
  const form = useForm<ToolServerForm>({
    defaultValues: initialSavedForm?.values ?? emptyToolServerForm,
    resolver: zodResolver(toolServerFormSchema),
  });

  async function saveValues(values: ToolServerForm): Promise<SavedToolServerForm> {
    if (!savedForm) return { serverId: await createToolServer(services, values), values };
    await updateToolServer(services, savedForm.serverId, values);
    return { serverId: savedForm.serverId, values };
  }

  /** Validates, confirms and saves the form, then calls `onSaved`. */
  function submitForm(onSaved: (savedForm: SavedToolServerForm) => void): void {
    const submit = form.handleSubmit(async values => {
      const decision = await confirmAddress({
        savedUrl: savedForm?.values.url ?? null,
        url: values.url,
        movesSecret: savedForm !== null && isAuthMovingToNewOrigin(savedForm.values, values),
      });
      if (decision === 'cancel') return;
      const newSavedForm = await saveValues(
        decision === 'proceed' ? values : { ...values, authValue: '' }
      );
      setSavedForm(newSavedForm);
      form.reset(newSavedForm.values);
      onSaved(newSavedForm);
    });
    runExclusiveTask(submit);
  }

  return { form, serverId: savedForm?.serverId, addressQuestion: question, submitForm };
}
