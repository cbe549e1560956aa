import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup, Section } from '../../../components';
import { estimateTokens } from '../../../text';
import type { CharacterFormProps } from './useCharacterForm';

/** The fields that a new chat sends. */
const promptFields = [
  'description',
  'personality',
  'scenario',
  'firstMes',
  'mesExample',
  'systemPrompt',
  'postHistoryInstructions',
] as const;

/** Shows a live token estimate. Its rows are `children`, so that typing does not render them again. */
export function ConversationSection({
  control,
  children,
}: CharacterFormProps & { children: ReactNode }) {
  const { t } = useTranslation(['characters', 'common']);
  const tokenCount = estimateTokens(useWatch({ control, name: promptFields }).join(''));
  return (
    <Section
      title={t('editor.conversation')}
      detail={tokenCount > 0 ? t('common:tokenEstimate', { count: tokenCount }) : undefined}
    >
      <ListGroup>{children}</ListGroup>
    </Section>
  );
}
