import { useSnackbar } from '../../components';
import type { KnowledgeBaseSettings } from '../../core';
import { updateKnowledgeSettings } from '../../knowledge';
import { useServices } from '../../state/hooks';

/** Returns a function that saves settings at once, and shows the error if that fails. */
export function useSaveSettings(folderId: string) {
  const services = useServices();
  const { showError } = useSnackbar();
  return (changes: Partial<KnowledgeBaseSettings>, onError?: () => void) =>
    updateKnowledgeSettings(services, folderId, changes).catch((error: unknown) => {
      showError(error);
      onError?.();
    });
}
