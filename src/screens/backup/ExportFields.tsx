import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  getPassphraseStrength,
  MIN_PASSPHRASE_LENGTH,
  type ExportForm,
  type ExportSummary,
} from '../../backup';
import {
  Badge,
  Banner,
  Footnote,
  FormTextField,
  Icon,
  IconTile,
  ListGroup,
  SwitchRow,
} from '../../components';

const secretTypes = ['keys', 'headers', 'urls'] as const;
const strengthTones = {
  short: 'neutral',
  fair: 'warning',
  strong: 'success',
  long: 'error',
} as const;

interface ExportFieldsProps {
  form: UseFormReturn<ExportForm>;
  secretCounts: ExportSummary['secretCounts'];
  onSubmit: () => void;
}

export function ExportFields({ form, secretCounts, onSubmit }: ExportFieldsProps) {
  const { control, clearErrors, setFocus, setValue } = form;
  const { t } = useTranslation('backup');
  const { errors } = useFormState({ control });
  const [includesKeys, passphrase, repeatedPassphrase] = useWatch({
    control,
    name: ['includesKeys', 'passphrase', 'repeatedPassphrase'],
  });
  const hasPassphrase = passphrase !== '';
  const isEncrypted = includesKeys || hasPassphrase;
  const isRepeated = hasPassphrase && repeatedPassphrase === passphrase;
  const strength = getPassphraseStrength(passphrase);
  const lengthError =
    strength === 'long'
      ? t('passphrase.tooLong')
      : t('passphrase.tooShort', { min: MIN_PASSPHRASE_LENGTH });
  const secretLabels = secretTypes
    .filter(type => secretCounts[type] > 0)
    .map(type => t(`secrets.${type}`, { count: secretCounts[type] }));

  function setIncludesKeys(value: boolean) {
    setValue('includesKeys', value);
    clearErrors();
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          leading={<IconTile icon={KeyRound} />}
          title={t('export.includeKeys')}
          subtitle={secretLabels.join(t('listSeparator')) || t('secrets.none')}
          value={includesKeys}
          disabled={secretLabels.length === 0}
          onValueChange={setIncludesKeys}
        />
        <FormTextField
          control={control}
          name="passphrase"
          label={t(includesKeys ? 'passphrase.label' : 'passphrase.optionalLabel')}
          secret="passphrase"
          error={errors.passphrase && lengthError}
          trailing={
            hasPassphrase && (
              <Badge label={t(`passphrase.${strength}`)} tone={strengthTones[strength]} />
            )
          }
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('repeatedPassphrase')}
        />
        {isEncrypted && (
          <FormTextField
            control={control}
            name="repeatedPassphrase"
            label={t('passphrase.repeat')}
            secret="passphrase"
            error={errors.repeatedPassphrase && t('passphrase.mismatch')}
            trailing={
              isRepeated && <Icon icon={Check} color="success" label={t('passphrase.match')} />
            }
            enterKeyHint="done"
            onSubmitEditing={onSubmit}
          />
        )}
      </ListGroup>
      {isEncrypted ? (
        <Banner
          tone="warning"
          title={t('export.warning')}
          description={t(includesKeys ? 'export.warningWithKeys' : 'export.warningWithoutKeys')}
        />
      ) : (
        <Footnote icon={LockOpen}>{t('export.unencrypted')}</Footnote>
      )}
    </>
  );
}
