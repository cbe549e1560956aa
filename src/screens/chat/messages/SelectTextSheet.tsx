import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet, Text, TextInput, type OverlayProps } from '../../../components';

export function SelectTextSheet({ text, ...overlayProps }: OverlayProps & { text: string }) {
  const { t } = useTranslation('chat');
  return (
    <BottomSheet {...overlayProps} title={t('actions.selectText')} fullHeight swipeable={false}>
      {/* iOS selects a range only in an input. Android selects nothing in a read-only input. */}
      {Platform.OS === 'ios' ? (
        <TextInput
          value={text}
          aria-label={t('actions.selectText')}
          readOnly
          multiline
          scrollEnabled={false}
        />
      ) : (
        <Text variant="bodyLarge" selectable>
          {text}
        </Text>
      )}
    </BottomSheet>
  );
}
