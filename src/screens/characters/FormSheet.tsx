import { useState, type ReactNode } from 'react';

import {
  BottomSheet,
  Button,
  DiscardDialog,
  type ButtonProps,
  type OverlayProps,
} from '../../components';

interface FormSheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
  fullHeight?: boolean;
  hasChanges: boolean;
  submitButton: ButtonProps;
  children: ReactNode;
}

/** A sheet with a submit button that asks before closing with unsaved changes. */
export function FormSheet({ hasChanges, submitButton, onClose, ...sheetProps }: FormSheetProps) {
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  function discardChanges() {
    setIsDiscardVisible(false);
    onClose();
  }

  return (
    <>
      <BottomSheet
        onClose={hasChanges ? () => setIsDiscardVisible(true) : onClose}
        swipeable={false}
        footer={<Button {...submitButton} />}
        {...sheetProps}
      />
      <DiscardDialog
        visible={isDiscardVisible}
        onClose={() => setIsDiscardVisible(false)}
        onConfirm={discardChanges}
      />
    </>
  );
}
