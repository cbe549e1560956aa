import { useSnackbar } from '../../components';
import type { AppSettings } from '../../settings';
import { useServices } from '../../state/hooks';

/** Returns a function that stores `changes`, and shows the error if that fails. */
export function useChangeSettings(): (changes: Partial<AppSettings>) => void {
  const { settings } = useServices();
  const { showError } = useSnackbar();
  return changes => void settings.updateSettings(changes).catch(showError);
}
