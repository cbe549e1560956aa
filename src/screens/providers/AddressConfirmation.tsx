import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListGroup, RadioRow } from '../../components';
import { getHost, getOrigin, isPublicCleartextUrl } from '../../http';

type AddressDecision = 'proceed' | 'remove_secrets' | 'cancel';

interface AddressChange {
  /** `null` for a new server. */
  savedUrl: string | null;
  url: string;
  /** Whether a secret that was saved for `savedUrl` would be sent to another origin. */
  movesSecret: boolean;
}

type Question =
  | { type: 'cleartext'; host: string }
  | { type: 'keep_secrets'; savedOrigin: string; newOrigin: string };

type PendingQuestion = Question & { answer: (decision: AddressDecision) => void };

/**
 * Asks what must be asked before a server's address is saved.
 * Render `<AddressConfirmation question={question} />`.
 */
export function useAddressConfirmation() {
  const [question, setQuestion] = useState<PendingQuestion | null>(null);

  async function askQuestion(nextQuestion: Question): Promise<AddressDecision> {
    const decision = await new Promise<AddressDecision>(answer =>
      setQuestion({ ...nextQuestion, answer })
    );
    setQuestion(null);
    return decision;
  }

  async function confirmAddress({
    savedUrl,
    url,
    movesSecret,
  }: AddressChange): Promise<AddressDecision> {
    const savedOrigin = savedUrl && getOrigin(savedUrl);
    const newOrigin = getOrigin(url);
    if (newOrigin !== savedOrigin && isPublicCleartextUrl(url)) {
      const decision = await askQuestion({ type: 'cleartext', host: getHost(url) });
      if (decision === 'cancel') return decision;
    }
    if (!savedOrigin || !movesSecret) return 'proceed';
    return askQuestion({ type: 'keep_secrets', savedOrigin, newOrigin });
  }

  return { question, confirmAddress };
}

export function AddressConfirmation({ question }: { question: PendingQuestion | null }) {
  const { t } = useTranslation('providers');
  if (!question) return null;
  if (question.type === 'keep_secrets') return <KeepSecretsDialog {...question} />;
  return (
    <ConfirmDialog
      visible
      title={t('cleartext.title')}
      message={t('cleartext.message', { host: question.host })}
      confirmLabel={t('cleartext.confirm')}
      destructive
      onConfirm={() => question.answer('proceed')}
      onClose={() => question.answer('cancel')}
    />
  );
}

function KeepSecretsDialog({
  savedOrigin,
  newOrigin,
  answer,
}: Extract<PendingQuestion, { type: 'keep_secrets' }>) {
  const { t } = useTranslation('providers');
  const [keepsSecrets, setKeepsSecrets] = useState(false);
  return (
    <ConfirmDialog
      visible
      title={t('keepKey.title')}
      message={t('keepKey.message', { savedOrigin, newOrigin })}
      confirmLabel={t('keepKey.confirm')}
      onConfirm={() => answer(keepsSecrets ? 'proceed' : 'remove_secrets')}
      onClose={() => answer('cancel')}
    >
      <ListGroup>
        <RadioRow
          title={t('keepKey.remove')}
          selected={!keepsSecrets}
          onPress={() => setKeepsSecrets(false)}
        />
        <RadioRow
          title={t('keepKey.keep')}
          selected={keepsSecrets}
          onPress={() => setKeepsSecrets(true)}
        />
      </ListGroup>
    </ConfirmDialog>
  );
}
