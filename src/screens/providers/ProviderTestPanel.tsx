import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorBanner, useSnackbar } from '../../components';
import { getHost } from '../../http';
import { useFormatters } from '../../i18n';
import type { ProviderForm, ProviderSummary } from '../../providers';
import { useServices } from '../../state/hooks';
import type { useProviderTests } from './useProviderTests';

interface ProviderTestPanelProps {
  /** `undefined` while the address, key or headers in the form are not saved. */
  provider: ProviderSummary | undefined;
  tests: ReturnType<typeof useProviderTests>;
  needsNewKey: boolean;
  onTest: () => void;
}

export function ProviderTestPanel({
  provider,
  tests,
  needsNewKey,
  onTest,
}: ProviderTestPanelProps) {
  const { t } = useTranslation(['providers', 'common']);
  const { formatDuration } = useFormatters();
  const { clipboard } = useServices();
  const { showError, showSnackbar } = useSnackbar();
  const { setValue } = useFormContext<ProviderForm>();
  const { pendingProviderIds, lastResult, stopTests } = tests;

  async function pasteKey() {
    const text = (await clipboard.getText()).trim();
    if (text === '') showSnackbar({ title: t('test.clipboardEmpty') });
    else setValue('apiKey', text, { shouldDirty: true, shouldValidate: true });
  }

  if (pendingProviderIds.length > 0) {
    return (
      <Banner
        tone="accent"
        loading
        title={t('status.pending')}
        description={provider && t('test.contacting', { host: getHost(provider.baseUrl) })}
        trailingAction={{ label: t('common:cancel'), onPress: stopTests }}
      />
    );
  }

  if (provider?.status === 'ok') {
    const description = lastResult
      ? t('test.found', {
          count: lastResult.modelCount,
          duration: formatDuration(lastResult.durationMs),
        })
      : t('list.modelCount', { count: provider.modelCount });
    return (
      <Banner
        tone="success"
        title={t('status.ok')}
        description={description}
        trailingAction={{ label: t('test.again'), onPress: onTest }}
      />
    );
  }

  const pasteAction = {
    label: t('test.pasteKey'),
    icon: ClipboardPaste,
    onPress: () => pasteKey().catch(showError),
  };
  return (
    <>
      {provider?.lastError && (
        <ErrorBanner error={provider.lastError} actions={needsNewKey ? [pasteAction] : []} />
      )}
      <Button label={t('test.start')} icon={RefreshCw} onPress={onTest} />
    </>
  );
}
