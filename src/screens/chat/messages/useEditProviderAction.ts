import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components';
import type { ErrorCode, ErrorInfo } from '../../../core';
import { useAppNavigation } from '../../../navigation/routes';
import { useFindModelQuery } from '../../../state/providersApi';

const keyErrorCodes: ErrorCode[] = ['key_rejected', 'key_missing'];

/** Returns an action that opens the model's provider, or `null` unless `error` is about its key. */
export function useEditProviderAction(error: ErrorInfo, modelId: string | null): Action | null {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const providerId = useFindModelQuery(modelId ?? skipToken).data?.provider.id;
  if (!providerId || !keyErrorCodes.includes(error.code)) return null;
  return {
    label: t('editProvider'),
    onPress: () => navigation.navigate('ProviderEditor', { providerId }),
  };
}
