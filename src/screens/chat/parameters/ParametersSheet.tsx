import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ButtonPair,
  Footnote,
  ListGroup,
  ListItem,
  Section,
  TextArea,
  type OverlayProps,
} from '../../../components';
import type { Chat, ChatOverrides, Model } from '../../../core';
import { modelParametersSchema } from '../../../providers';
import { estimateTokens } from '../../../text';
import { ParameterFields } from '../../models/ParameterFields';
import { useChangeChat } from '../useChangeChat';
import { ContextInspectorSheet } from './ContextInspectorSheet';

interface ParametersSheetProps extends OverlayProps {
  chat: Chat;
  model: Model;
}

export function ParametersSheet({ chat, model, visible, onClose }: ParametersSheetProps) {
  const { t } = useTranslation(['chat', 'common']);
  const changeChat = useChangeChat(chat.id);
  const [editedOverrides, setEditedOverrides] = useState<ChatOverrides | null>(null);
  const [isInspectorVisible, setIsInspectorVisible] = useState(false);
  const overrides = editedOverrides ?? chat.overrides;
  const { systemPrompt = '' } = overrides;
  const parameters = { ...model, ...overrides };
  const isValid = modelParametersSchema.safeParse(parameters).success;

  function changeOverrides(changes: ChatOverrides) {
    setEditedOverrides(omitDefaults({ ...overrides, ...changes }, model));
  }

  /** Closing the sheet over an invalid number keeps the saved parameters, but not the old prompt. */
  async function saveOverrides(): Promise<boolean> {
    if (!editedOverrides) return true;
    return changeChat({
      overrides: isValid ? editedOverrides : { ...chat.overrides, systemPrompt },
    });
  }

  async function closeSheet() {
    onClose();
    if (await saveOverrides()) setEditedOverrides(null);
  }

  async function openInspector() {
    setIsInspectorVisible(await saveOverrides());
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        onClose={closeSheet}
        title={t('parameters.title')}
        subtitle={t('parameters.subtitle', { model: model.displayName })}
        swipeable={false}
        footer={
          <ButtonPair>
            <Button
              label={t('parameters.reset')}
              variant="outlined"
              onPress={() => setEditedOverrides({})}
            />
            <Button label={t('common:done')} disabled={!isValid} onPress={closeSheet} />
          </ButtonPair>
        }
      >
        <ListGroup>
          <ParameterFields values={parameters} defaults={model} onChange={changeOverrides} />
        </ListGroup>
        <Footnote>{t('parameters.hint')}</Footnote>
        <Section
          title={t('parameters.systemPrompt')}
          detail={
            systemPrompt
              ? t('common:tokenEstimate', { count: estimateTokens(systemPrompt) })
              : undefined
          }
        >
          <TextArea
            label={t('parameters.systemPrompt')}
            placeholder={t('parameters.systemPromptPlaceholder')}
            value={systemPrompt}
            onChangeText={text => changeOverrides({ systemPrompt: text })}
          />
        </Section>
        <ListGroup>
          <ListItem
            icon={ScanText}
            title={t('parameters.inspect')}
            chevron
            disabled={!isValid}
            onPress={openInspector}
          />
        </ListGroup>
      </BottomSheet>
      {visible && (
        <ContextInspectorSheet
          chat={chat}
          visible={isInspectorVisible}
          onClose={() => setIsInspectorVisible(false)}
        />
      )}
    </>
  );
}

/** A value that equals the model's is not an override, so the chat follows later changes to it. */
function omitDefaults(overrides: ChatOverrides, model: Model): ChatOverrides {
  const defaults: Record<string, unknown> = { ...model, systemPrompt: '' };
  return Object.fromEntries(
    Object.entries(overrides).filter(([name, value]) => value !== defaults[name])
  );
}
