import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isDraftEmpty, type ChatDetails } from '../../chat';
import {
  AppLogo,
  EmptyState,
  Footnote,
  Icon,
  ListGroup,
  ListItem,
  ScreenScrollView,
  Text,
} from '../../components';
import { useGetRetrievalStatusQuery } from '../../state/knowledgeApi';
import { useDraft } from './composer/useDraft';
import { useToolServerNames } from './useToolServerNames';

export function EmptyChat({ chat, model, provider, folderName }: ChatDetails) {
  const { t } = useTranslation('chat');
  const { draft, updateDraft } = useDraft(chat);
  const toolServerNames = useToolServerNames();
  const status = useGetRetrievalStatusQuery(chat.folderId).data;
  if (!model || !provider || !status) return <ScreenScrollView />;

  const usesDocuments = chat.ragOn && status.availability === 'available';
  const destinations = new Set([provider.name]);
  if (usesDocuments && status.embeddingProvider) destinations.add(status.embeddingProvider.name);
  if (chat.toolsOn && model.caps.includes('tools'))
    toolServerNames.forEach(name => destinations.add(name));
  const names = [...destinations].join(t('empty.nameSeparator'));
  const prompts = t(usesDocuments ? 'empty.documentPrompts' : 'empty.prompts', {
    returnObjects: true,
  });

  return (
    <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<AppLogo />}
        title={usesDocuments ? t('empty.documentsTitle', { folder: folderName }) : t('empty.title')}
        description={
          usesDocuments
            ? t('empty.documentsDescription', { count: status.documentCount })
            : t('empty.description', { model: model.displayName })
        }
      >
        <Footnote icon={ShieldCheck} centered>
          {t(provider.keyRef ? 'empty.destinationsWithKey' : 'empty.destinations', { names })}
        </Footnote>
      </EmptyState>
      {isDraftEmpty(draft) && (
        <ListGroup>
          {prompts.map(text => (
            <ListItem
              key={text}
              title={
                <Text variant="bodySmall" color="textSecondary">
                  {text}
                </Text>
              }
              numberOfLines={2}
              trailing={<Icon icon={ArrowUpLeft} size={16} color="textTertiary" />}
              onPress={() => updateDraft({ text })}
            />
          ))}
        </ListGroup>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 4 } });
