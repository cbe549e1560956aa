import Globe from 'lucide-react-native/icons/globe';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, useSnackbar } from '../../../components';
import { ChipRow, type RowChip } from '../../../components/composer/ChipRow';
import type { Chat, Model, Provider } from '../../../core';
import { useAppNavigation } from '../../../navigation/routes';
import { canCombineSearchWithTools } from '../../../providers';
import { useGetRetrievalStatusQuery } from '../../../state/knowledgeApi';
import { DocumentsChip } from '../../knowledge/DocumentsChip';
import { useChangeChat } from '../useChangeChat';
import { useToolServerNames } from '../useToolServerNames';

interface ComposerChipsProps {
  chat: Chat;
  model: Model;
  provider: Provider;
  trailingChips: RowChip[];
}

export const ComposerChips = memo(function ComposerChips({
  chat,
  model,
  provider,
  trailingChips,
}: ComposerChipsProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const changeChat = useChangeChat(chat.id);
  const hasTools = useToolServerNames().length > 0;
  const hasDocuments = Boolean(useGetRetrievalStatusQuery(chat.folderId).data?.documentCount);
  const toolsOn = chat.toolsOn && hasTools && model.caps.includes('tools');
  const areExclusive = !canCombineSearchWithTools(provider, model);
  const searchOn = chat.searchOn && model.caps.includes('search') && !(toolsOn && areExclusive);

  function explainExclusion() {
    showSnackbar({
      title: t('notices.searchOrTools.title'),
      description: t('notices.searchOrTools.description', { model: model.displayName }),
    });
  }

  function toggleSearch() {
    if (!(toolsOn && areExclusive)) return changeChat({ searchOn: !searchOn });
    explainExclusion();
    return changeChat({ searchOn: true, toolsOn: false });
  }

  function toggleTools() {
    if (!(searchOn && areExclusive)) return changeChat({ toolsOn: !toolsOn });
    explainExclusion();
    return changeChat({ searchOn: false, toolsOn: true });
  }

  function offerToolSetup() {
    showSnackbar({
      title: t('notices.noToolServers.title'),
      description: t('notices.noToolServers.description'),
      action: {
        label: t('notices.noToolServers.action'),
        onPress: () => navigation.navigate('ToolServers'),
      },
    });
  }

  const chips: (RowChip | false)[] = [
    model.caps.includes('search') && {
      key: 'search',
      isOn: searchOn,
      renderChip: isCompact => (
        <Chip
          label={t('composer.search')}
          icon={Globe}
          iconOnly={isCompact}
          selected={searchOn}
          onPress={toggleSearch}
        />
      ),
    },
    hasDocuments && {
      key: 'documents',
      isOn: chat.ragOn,
      renderChip: isCompact => (
        <DocumentsChip
          folderId={chat.folderId}
          isOn={chat.ragOn}
          isCompact={isCompact}
          onToggle={ragOn => changeChat({ ragOn })}
        />
      ),
    },
    model.caps.includes('tools') && {
      key: 'tools',
      isOn: toolsOn,
      renderChip: isCompact => (
        <Chip
          label={t('composer.tools')}
          icon={Wrench}
          iconOnly={isCompact}
          selected={toolsOn}
          onPress={hasTools ? toggleTools : offerToolSetup}
        />
      ),
    },
  ];
  return <ChipRow chips={[...chips.filter(chip => chip !== false), ...trailingChips]} />;
});
