import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { IconButton, useSnackbar } from '../../components';
import type { Model } from '../../core';
import { useServices } from '../../state/hooks';
import { useUpdateModelMutation } from '../../state/providersApi';

export function FavoriteButton({ model }: { model: Model }) {
  const { t } = useTranslation('models');
  const { haptics } = useServices();
  const { showError } = useSnackbar();
  const [updateModel] = useUpdateModelMutation();

  function toggleFavorite() {
    haptics.playFeedback('selection');
    updateModel({ modelId: model.id, changes: { isFavorite: !model.isFavorite } })
      .unwrap()
      .catch(showError);
  }

  return (
    <IconButton
      icon={Star}
      size={18}
      label={t(model.isFavorite ? 'favorite.remove' : 'favorite.add', { name: model.displayName })}
      color={model.isFavorite ? 'accent' : 'textTertiary'}
      iconFilled={model.isFavorite}
      onPress={toggleFavorite}
    />
  );
}
