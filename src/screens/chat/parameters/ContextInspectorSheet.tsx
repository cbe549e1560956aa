import { skipToken } from '@reduxjs/toolkit/query';
import Copy from 'lucide-react-native/icons/copy';
import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countContextTokens, type RetrievedChunks } from '../../../chat';
import {
  Banner,
  BottomSheet,
  Button,
  ButtonPair,
  QueryView,
  type OverlayProps,
} from '../../../components';
import type { Chat } from '../../../core';
import { getHost } from '../../../http';
import { usePreviewContextQuery } from '../../../state/chatApi';
import { useDraft } from '../composer/useDraft';
import { useCopyText } from '../useCopyText';
import { ContextPartList } from './ContextPartList';
import { FindPassagesButton } from './FindPassagesButton';
import { TokenBudgetBar } from './TokenBudgetBar';

export function ContextInspectorSheet({ chat, visible, onClose }: OverlayProps & { chat: Chat }) {
  const { t } = useTranslation('chat');
  const copyText = useCopyText();
  const { draft } = useDraft(chat);
  const [retrieval, setRetrieval] = useState<RetrievedChunks | null>(null);
  const query = usePreviewContextQuery(visible ? { chatId: chat.id, draft, retrieval } : skipToken);
  const preview = query.isError ? undefined : query.data;

  function closeSheet() {
    setRetrieval(null);
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={closeSheet}
      title={t('inspector.title')}
      subtitle={
        preview &&
        t('inspector.subtitle', {
          provider: preview.provider.name,
          host: getHost(preview.provider.baseUrl),
        })
      }
      footer={
        <ButtonPair>
          <Button
            label={t('inspector.copyRequest')}
            icon={Copy}
            variant="outlined"
            disabled={!preview}
            onPress={() => preview && copyText(preview.requestJson)}
          />
          <Button
            label={t('inspector.adjustLimits')}
            icon={SlidersHorizontal}
            variant="outlined"
            onPress={closeSheet}
          />
        </ButtonPair>
      }
    >
      <QueryView query={{ ...query, data: preview }} inline>
        {({ context, model, trimmedMessageCount, previousQuestion }) => {
          const tokenCounts = countContextTokens(context);
          return (
            <>
              <TokenBudgetBar tokenCounts={tokenCounts} model={model} />
              <ContextPartList context={context} tokenCounts={tokenCounts} />
              {chat.ragOn && (
                <FindPassagesButton
                  folderId={chat.folderId}
                  question={draft.text.trim()}
                  previousQuestion={previousQuestion}
                  retrieval={retrieval}
                  onRetrieved={setRetrieval}
                />
              )}
              {trimmedMessageCount > 0 && (
                <Banner
                  tone="warning"
                  icon={Scissors}
                  title={t('inspector.trimmed', { count: trimmedMessageCount })}
                  description={t('inspector.trimmedDescription')}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </BottomSheet>
  );
}
