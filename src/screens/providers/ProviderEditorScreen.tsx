import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, QueryStatus, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { getPreset, getProvider, getProviderPreset, loadProviderForm } from '../../providers';
import { useServices } from '../../state/hooks';
import { useLocalQuery } from '../../state/useLocalQuery';
import { ProviderEditor } from './ProviderEditor';

export function ProviderEditorScreen({ route: { params } }: ScreenProps<'ProviderEditor'>) {
  if ('providerId' in params) return <SavedProviderEditor providerId={params.providerId} />;
  return <ProviderEditor preset={getPreset(params.presetId)} savedForm={null} />;
}

function SavedProviderEditor({ providerId }: { providerId: string }) {
  const { t } = useTranslation('providers');
  const services = useServices();
  const loadEditorProps = useCallback(
    async () => ({
      preset: getProviderPreset(await getProvider(services.database, providerId)),
      savedForm: { providerId, values: await loadProviderForm(services, providerId) },
    }),
    [services, providerId]
  );
  const query = useLocalQuery(loadEditorProps);

  if (query.data) return <ProviderEditor {...query.data} />;
  return (
    <Screen>
      <AppBar title={t('editor.title')} />
      <QueryStatus query={query} />
    </Screen>
  );
}
