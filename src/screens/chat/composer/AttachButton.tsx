import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickPhotos } from '../../../chat';
import {
  BottomSheet,
  Footnote,
  IconButton,
  ListGroup,
  ListItem,
  useSnackbar,
} from '../../../components';
import { hasErrorCode } from '../../../core';
import type { ImagePickerOptions } from '../../../platform';
import { useServices } from '../../../state/hooks';

export type PhotoSource = ImagePickerOptions['source'];

interface AttachButtonProps {
  attachedCount: number;
  onAttach: (imagePaths: string[]) => void;
  /** Receives the source whose permission is off, or `null` when a new attempt starts. */
  onDenied: (source: PhotoSource | null) => void;
}

export function AttachButton({ attachedCount, onAttach, onDenied }: AttachButtonProps) {
  const { t } = useTranslation('chat');
  const services = useServices();
  const { showError } = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function attachPhotos(source: PhotoSource) {
    setIsSheetVisible(false);
    onDenied(null);
    try {
      onAttach(await pickPhotos(services, source, attachedCount));
    } catch (error) {
      if (hasErrorCode(error, 'permission_denied')) onDenied(source);
      else showError(error);
    }
  }

  return (
    <>
      <IconButton
        icon={Plus}
        label={t('composer.attach')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('composer.attach')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          <ListItem
            icon={Images}
            title={t('composer.photoLibrary')}
            onPress={() => attachPhotos('library')}
          />
          <ListItem
            icon={Camera}
            title={t('composer.camera')}
            onPress={() => attachPhotos('camera')}
          />
        </ListGroup>
        <Footnote icon={ShieldCheck}>{t('composer.metadataNote')}</Footnote>
      </BottomSheet>
    </>
  );
}
