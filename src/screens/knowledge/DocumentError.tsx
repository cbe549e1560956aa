import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ErrorBanner,
  Footnote,
  ListGroup,
  ListItem,
  QueryView,
  Section,
  TextField,
  useSnackbar,
} from '../../components';
import type { ErrorCode, ErrorInfo } from '../../core';
import { useTranslateError } from '../../i18n';
import { retryDocument, type RetryInput } from '../../knowledge';
import { useServices } from '../../state/hooks';
import { useListDocumentEncodingsQuery } from '../../state/knowledgeApi';

/** The same file would fail in the same way again. */
const permanentErrorCodes: readonly ErrorCode[] = [
  'document_unsupported',
  'no_text_found',
  'pdf_text_garbled',
];

/** Explains why a document failed, and asks for what a retry needs. */
export function DocumentError({ documentId, error }: { documentId: string; error: ErrorInfo }) {
  const services = useServices();
  const translateError = useTranslateError();
  const { showError } = useSnackbar();
  const needsPassword =
    error.code === 'pdf_password_required' || error.code === 'pdf_password_wrong';
  const needsEncoding = error.code === 'encoding_invalid';

  function startRetry(input?: RetryInput) {
    retryDocument(services, documentId, input).catch(showError);
  }

  if (!needsPassword && !needsEncoding) {
    const canRetry = !permanentErrorCodes.includes(error.code);
    return <ErrorBanner error={error} onRetry={canRetry ? () => startRetry() : undefined} />;
  }
  return (
    <>
      <Banner tone="warning" {...translateError(error)} />
      {needsPassword && <PasswordForm onSubmit={password => startRetry({ password })} />}
      {needsEncoding && (
        <EncodingOptions documentId={documentId} onSelect={encoding => startRetry({ encoding })} />
      )}
    </>
  );
}

function PasswordForm({ onSubmit }: { onSubmit: (password: string) => void }) {
  const { t } = useTranslation('knowledge');
  const [password, setPassword] = useState('');
  return (
    <>
      <ListGroup>
        <TextField
          label={t('password.label')}
          secret="passphrase"
          value={password}
          enterKeyHint="done"
          onChangeText={setPassword}
          onSubmitEditing={() => onSubmit(password)}
        />
      </ListGroup>
      <Footnote>{t('password.hint')}</Footnote>
      <Button
        label={t('password.unlock')}
        disabled={password === ''}
        onPress={() => onSubmit(password)}
      />
    </>
  );
}

interface EncodingOptionsProps {
  documentId: string;
  onSelect: (encoding: string) => void;
}

function EncodingOptions({ documentId, onSelect }: EncodingOptionsProps) {
  const { t } = useTranslation('knowledge');
  const samplesQuery = useListDocumentEncodingsQuery(documentId);
  if (samplesQuery.data?.length === 0) return <Footnote>{t('encoding.none')}</Footnote>;
  return (
    <Section title={t('encoding.heading')}>
      <QueryView query={samplesQuery} inline>
        {samples => (
          <ListGroup>
            {samples.map(({ encoding, text }) => (
              <ListItem
                key={encoding}
                title={t(`encoding.names.${encoding}`)}
                caption={encoding}
                subtitle={text}
                onPress={() => onSelect(encoding)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
