import { skipToken } from '@reduxjs/toolkit/query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isDraftEmpty, type ChatDetails } from '../../chat';
import { AppLogo, EmptyState, Footnote, ScreenScrollView, SuggestionList } from '../../components';
import type { Chat, Provider } from '../../core';
import { useGetRetrievalStatusQuery } from '../../state/knowledgeApi';
import { useFindModelQuery } from '../../state/providersApi';
import { useImageOptions } from '../images/useImageOptions';
import { useDraft } from './composer/useDraft';
import { useImageMode } from './composer/useImageMode';
import { useToolServerNames } from './useToolServerNames';

export function EmptyChat(details: ChatDetails) {
  const { isImageMode } = useImageMode(details.chat.id);
  return isImageMode ? (
    <ImageModeIntroduction chat={details.chat} />
  ) : (
    <TextModeIntroduction {...details} />
  );
}

function TextModeIntroduction({ chat, model, provider, folderName }: ChatDetails) {
  const { t } = useTranslation('chat');
  const toolServerNames = useToolServerNames();
  const status = useGetRetrievalStatusQuery(chat.folderId).data;
  if (!model || !provider || !status) return <ScreenScrollView />;

  const usesDocuments = chat.ragOn && status.availability === 'available';
  const otherDestinations: string[] = [];
  if (usesDocuments && status.embeddingProvider)
    otherDestinations.push(status.embeddingProvider.name);
  if (chat.toolsOn && model.caps.includes('tools')) otherDestinations.push(...toolServerNames);

  return (
    <Introduction
      chat={chat}
      provider={provider}
      otherDestinations={otherDestinations}
      title={usesDocuments ? t('empty.documentsTitle', { folder: folderName }) : t('empty.title')}
      description={
        usesDocuments
          ? t('empty.documentsDescription', { count: status.documentCount })
          : t('empty.description', { model: model.displayName })
      }
      prompts={t(usesDocuments ? 'empty.documentPrompts' : 'empty.prompts', {
        returnObjects: true,
      })}
    />
  );
}

function ImageModeIntroduction({ chat }: { chat: Chat }) {
  const { t } = useTranslation('images');
  const { model } = useImageOptions();
  const provider = useFindModelQuery(model?.id ?? skipToken).currentData?.provider;
  if (!model || !provider) return <ScreenScrollView />;
  return (
    <Introduction
      chat={chat}
      provider={provider}
      title={t('empty.title')}
      description={t('empty.description', { model: model.displayName })}
      prompts={t('empty.prompts', { returnObjects: true })}
    />
  );
}

interface IntroductionProps {
  chat: Chat;
  provider: Provider;
  otherDestinations?: string[];
  title: string;
  description: string;
  prompts: string[];
}

function Introduction({
  chat,
  provider,
  otherDestinations = [],
  title,
  description,
  prompts,
}: IntroductionProps) {
  const { t } = useTranslation('chat');
  const { draft, updateDraft } = useDraft(chat);
  const names = [...new Set([provider.name, ...otherDestinations])].join(t('empty.nameSeparator'));
  return (
    <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <EmptyState illustration={<AppLogo />} title={title} description={description}>
        <Footnote icon={ShieldCheck} centered>
          {t(provider.keyRef ? 'empty.destinationsWithKey' : 'empty.destinations', { names })}
        </Footnote>
      </EmptyState>
      {isDraftEmpty(draft) && (
        <SuggestionList prompts={prompts} onSelect={text => updateDraft({ text })} />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 4 } });
