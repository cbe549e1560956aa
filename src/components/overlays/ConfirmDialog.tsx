import { useTranslation } from 'react-i18next';

import { Button, ButtonPair } from '../buttons/Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the dialog. */
  onConfirm: () => void;
  destructive?: boolean;
  confirmDisabled?: boolean;
  loading?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  confirmDisabled,
  loading,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      footer={
        <ButtonPair>
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="outlined"
            onPress={dialogProps.onClose}
          />
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'filled'}
            disabled={confirmDisabled}
            loading={loading}
            onPress={onConfirm}
          />
        </ButtonPair>
      }
    />
  );
}
