import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isDraftEmpty, sendMessage, type ChatDetails } from '../../../chat';
import { ComposerFrame } from '../../../components/composer/ComposerFrame';
import { useServices } from '../../../state/hooks';
import { createStyles } from '../../../theme';
import { useChatActivity, useStartTurn } from '../turnHooks';
import { AttachButton, type PhotoSource } from './AttachButton';
import { AttachmentStrip } from './AttachmentStrip';
import { ComposerChips } from './ComposerChips';
import { ModelMissingNotice, NoVisionNotice, PermissionNotice } from './notices';
import { useDraft, useDraftPersistence } from './useDraft';

interface ComposerProps extends ChatDetails {
  onOpenModelPicker: () => void;
}

export function Composer({ chat, model, provider, onOpenModelPicker }: ComposerProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { chatTurns } = useServices();
  const activity = useChatActivity(chat.id);
  const startTurn = useStartTurn(chat.id);
  const { draft, updateDraft } = useDraft(chat);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  useDraftPersistence(chat, draft.text);

  const lacksVision = draft.imagePaths.length > 0 && !model?.caps.includes('vision');
  const setImagePaths = (imagePaths: string[]) => updateDraft({ imagePaths });
  const clearDraft = () => updateDraft({ text: '', imagePaths: [] });

  return (
    <View style={styles.container}>
      {deniedSource && (
        <PermissionNotice source={deniedSource} onDismiss={() => setDeniedSource(null)} />
      )}
      {!model && <ModelMissingNotice onChooseModel={onOpenModelPicker} />}
      {model && lacksVision && (
        <NoVisionNotice modelName={model.displayName} onChooseModel={onOpenModelPicker} />
      )}
      <ComposerFrame
        label={t('composer.placeholder')}
        placeholder={t(
          activity === 'awaiting_approval' ? 'composer.awaitingApproval' : 'composer.placeholder'
        )}
        text={draft.text}
        onChangeText={text => updateDraft({ text })}
        canSend={!!model && !lacksVision && !isDraftEmpty(draft)}
        onSend={() => startTurn(turn => sendMessage(turn, draft, clearDraft))}
        isRunning={activity !== 'idle'}
        onStop={() => chatTurns.stopTurn(chat.id)}
        header={<AttachmentStrip imagePaths={draft.imagePaths} onChange={setImagePaths} />}
      >
        <AttachButton
          imagePaths={draft.imagePaths}
          onChange={setImagePaths}
          onDenied={setDeniedSource}
        />
        {model && provider && <ComposerChips chat={chat} model={model} provider={provider} />}
      </ComposerFrame>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    gap: spacing.space8,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.space8,
  },
}));
