import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, Text, TextField } from '../../components';
import type { ErrorInfo } from '../../core';
import { useTranslateError } from '../../i18n';

interface PassphraseFormProps {
  /** The failure of the previous attempt. */
  error: ErrorInfo | null;
  onSubmit: (passphrase: string) => void;
}

export function PassphraseForm({ error, onSubmit }: PassphraseFormProps) {
  const { t } = useTranslation('backup');
  const translateError = useTranslateError();
  const [passphrase, setPassphrase] = useState('');
  const isEmpty = passphrase === '';

  function submitPassphrase() {
    if (!isEmpty) onSubmit(passphrase);
  }

  return (
    <>
      <Text color="textSecondary">
        {error ? translateError(error).description : t('import.encrypted')}
      </Text>
      <ListGroup>
        <TextField
          label={t('passphrase.label')}
          secret="passphrase"
          value={passphrase}
          onChangeText={setPassphrase}
          error={error && isEmpty ? translateError(error).title : undefined}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submitPassphrase}
        />
      </ListGroup>
      <Button
        label={t('import.unlock')}
        icon={LockOpen}
        disabled={isEmpty}
        onPress={submitPassphrase}
      />
    </>
  );
}
