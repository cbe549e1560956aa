import ImageIcon from 'lucide-react-native/icons/image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components';
import type { RowChip } from '../../../components/composer/ChipRow';
import { changeDraft, selectDraftChanges } from '../../../state/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { useImageOptions } from '../../images/useImageOptions';

/** `modeChips` holds the chip that switches the mode. It is empty when no model generates images. */
export function useImageMode(chatId: string) {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const hasImageModel = Boolean(useImageOptions().model);
  const isRequested = useAppSelector(state => selectDraftChanges(state, chatId)?.isImageMode);
  const isImageMode = hasImageModel && Boolean(isRequested);

  const modeChips = useMemo(() => {
    const chip: RowChip = {
      key: 'image',
      // In image mode too, this chip loses its label before the image options do.
      isOn: false,
      renderChip: isCompact => (
        <Chip
          label={t('composer.image')}
          icon={ImageIcon}
          iconOnly={isCompact}
          selected={isImageMode}
          onPress={() => dispatch(changeDraft({ chatId, changes: { isImageMode: !isImageMode } }))}
        />
      ),
    };
    return hasImageModel ? [chip] : [];
  }, [chatId, dispatch, hasImageModel, isImageMode, t]);

  return { isImageMode, modeChips };
}
