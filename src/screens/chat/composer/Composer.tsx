import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isDraftEmpty, sendImagePrompt, sendMessage, type ChatDetails } from '../../../chat';
import { SnackbarAnchor } from '../../../components';
import { ChipRow } from '../../../components/composer/ChipRow';
import { ComposerFrame } from '../../../components/composer/ComposerFrame';
import { addDraftPhotos, restoreDraft } from '../../../state/draftsSlice';
import { useAppDispatch, useServices } from '../../../state/hooks';
import { createStyles } from '../../../theme';
import { ImageOptionChips } from '../../images/ImageOptionChips';
import { useImageOptions } from '../../images/useImageOptions';
import { useChatActivity, useStartTurn } from '../turnHooks';
import { AttachButton, type PhotoSource } from './AttachButton';
import { AttachmentStrip } from './AttachmentStrip';
import { ComposerChips } from './ComposerChips';
import { ModelMissingNotice, NoVisionNotice, PermissionNotice } from './notices';
import { useDraft, useDraftPersistence } from './useDraft';
import { useImageMode } from './useImageMode';

interface ComposerProps extends ChatDetails {
  onOpenModelPicker: () => void;
}

export function Composer({ chat, model, provider, onOpenModelPicker }: ComposerProps) {
  const { t } = useTranslation(['chat', 'images']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { chatTurns } = useServices();
  const activity = useChatActivity(chat.id);
  const startTurn = useStartTurn(chat.id);
  const { draft, updateDraft } = useDraft(chat);
  const { isImageMode, modeChips } = useImageMode(chat.id);
  const imageRequest = useImageOptions().createRequest(draft.text);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  useDraftPersistence(chat, draft.text);

  const lacksVision = draft.imagePaths.length > 0 && !model?.caps.includes('vision');

  function sendDraft() {
    updateDraft({ text: '', imagePaths: [] });
    startTurn(
      (turn, onSaved) => sendMessage(turn, draft, onSaved),
      () => dispatch(restoreDraft({ chatId: chat.id, ...draft }))
    );
  }

  // Attached photos stay in the draft for the next text message.
  function sendPrompt() {
    if (!imageRequest) return;
    updateDraft({ text: '' });
    startTurn(
      (turn, onSaved) => sendImagePrompt(turn, imageRequest, onSaved),
      () => dispatch(restoreDraft({ chatId: chat.id, text: draft.text, imagePaths: [] }))
    );
  }

  // Both modes use one frame, so that switching keeps the input focused.
  const imageModeProps = {
    label: t('images:composer.placeholder'),
    canSend: imageRequest !== null,
    onSend: sendPrompt,
    children: <ImageOptionChips leadingChips={modeChips} />,
  };
  const textModeProps = {
    label: t('composer.placeholder'),
    canSend: !!model && !lacksVision && !isDraftEmpty(draft),
    onSend: sendDraft,
    header: (
      <AttachmentStrip
        imagePaths={draft.imagePaths}
        onChange={imagePaths => updateDraft({ imagePaths })}
      />
    ),
    leadingButton: (
      <AttachButton
        attachedCount={draft.imagePaths.length}
        onAttach={imagePaths => dispatch(addDraftPhotos({ chatId: chat.id, imagePaths }))}
        onDenied={setDeniedSource}
      />
    ),
    children:
      model && provider ? (
        <ComposerChips chat={chat} model={model} provider={provider} trailingChips={modeChips} />
      ) : (
        <ChipRow chips={modeChips} />
      ),
  };

  return (
    <SnackbarAnchor style={styles.container}>
      {deniedSource && (
        <PermissionNotice permission={deniedSource} onDismiss={() => setDeniedSource(null)} />
      )}
      {!isImageMode && !model && <ModelMissingNotice onChooseModel={onOpenModelPicker} />}
      {!isImageMode && model && lacksVision && (
        <NoVisionNotice modelName={model.displayName} onChooseModel={onOpenModelPicker} />
      )}
      <ComposerFrame
        {...(isImageMode ? imageModeProps : textModeProps)}
        placeholder={activity === 'awaiting_approval' ? t('composer.awaitingApproval') : undefined}
        text={draft.text}
        onChangeText={text => updateDraft({ text })}
        isRunning={activity !== 'idle'}
        onStop={() => chatTurns.stopTurn(chat.id)}
      />
    </SnackbarAnchor>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    gap: spacing.space8,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.space8,
  },
}));
