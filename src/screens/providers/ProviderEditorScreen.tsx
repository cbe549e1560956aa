import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, QueryStatus, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { getPreset, getProvider, getProviderPreset, loadProviderForm } from '../../providers';
import { useServices } from '../../state/hooks';
import { ProviderEditor, type ProviderEditorProps } from './ProviderEditor';

export function ProviderEditorScreen({ route: { params } }: ScreenProps<'ProviderEditor'>) {
  if ('providerId' in params) return <SavedProviderEditor providerId={params.providerId} />;
  return <ProviderEditor preset={getPreset(params.presetId)} savedForm={null} />;
}

/** The form contains secrets, so it is loaded into component state and not through the store. */
function SavedProviderEditor({ providerId }: { providerId: string }) {
  const { t } = useTranslation('providers');
  const services = useServices();
  const [editorProps, setEditorProps] = useState<ProviderEditorProps>();
  const [error, setError] = useState<unknown>();

  const loadEditorProps = useCallback(async () => {
    try {
      const preset = getProviderPreset(await getProvider(services.database, providerId));
      const values = await loadProviderForm(services, providerId);
      setEditorProps({ preset, savedForm: { providerId, values } });
    } catch (loadError) {
      setError(loadError);
    }
  }, [services, providerId]);
  useEffect(() => void loadEditorProps(), [loadEditorProps]);

  if (editorProps) return <ProviderEditor {...editorProps} />;
  return (
    <Screen>
      <AppBar title={t('editor.title')} />
      <QueryStatus query={{ error, refetch: loadEditorProps }} />
    </Screen>
  );
}
