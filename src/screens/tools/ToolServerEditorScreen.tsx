import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, QueryStatus, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/hooks';
import { useLocalQuery } from '../../state/useLocalQuery';
import { loadToolServerForm } from '../../tools';
import { ToolServerEditor } from './ToolServerEditor';

export function ToolServerEditorScreen({ route }: ScreenProps<'ToolServerEditor'>) {
  const { serverId } = route.params;
  return serverId ? (
    <SavedServerEditor serverId={serverId} />
  ) : (
    <ToolServerEditor savedForm={null} />
  );
}

function SavedServerEditor({ serverId }: { serverId: string }) {
  const { t } = useTranslation('tools');
  const services = useServices();
  const formQuery = useLocalQuery(
    useCallback(() => loadToolServerForm(services, serverId), [services, serverId])
  );

  if (formQuery.data) return <ToolServerEditor savedForm={{ serverId, values: formQuery.data }} />;
  return (
    <Screen>
      <AppBar title={t('editor.subtitle')} />
      <QueryStatus query={formQuery} />
    </Screen>
  );
}
