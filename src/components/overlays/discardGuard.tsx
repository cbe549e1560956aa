import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';
import type { OverlayProps } from './Overlay';

interface DiscardDialogProps extends OverlayProps {
  onConfirm: () => void;
}

export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.cancel')}
      confirmLabel={t('discard.confirm')}
      destructive
      {...props}
    />
  );
}

/**
 * Asks before a screen with unsaved changes is left. Render `<DiscardDialog {...dialogProps} />`,
 * and call `allowExit` before navigating away after a save or a deletion.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowExit() {
    isExitAllowed.current = true;
  }

  const dialogProps: DiscardDialogProps = {
    visible: blockedAction !== null,
    onClose: () => setBlockedAction(null),
    onConfirm: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
  return { dialogProps, allowExit };
}
