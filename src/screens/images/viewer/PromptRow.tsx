import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BottomSheet, Button, ButtonPair, IconButton, Text } from '../../../components';
import type { GeneratedImage } from '../../../core';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch } from '../../../state/hooks';
import { changeImageOptions, setImagePrompt } from '../../../state/imagesSlice';
import { createStyles } from '../../../theme';
import { useCopyText } from '../../chat/useCopyText';
import { useDescribeImage } from '../imageTexts';
import { PromptHeading } from '../PromptHeading';

/** The start of an image's prompt, which opens a sheet with all of it. */
export function PromptRow({ image }: { image: GeneratedImage }) {
  const { t } = useTranslation(['images', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const caption = useDescribeImage()(image);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function reusePrompt() {
    setIsSheetVisible(false);
    dispatch(setImagePrompt(image.prompt));
    dispatch(changeImageOptions({ modelId: image.modelId }));
    navigation.popTo('Tabs', { screen: 'Images' });
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        accessibilityHint={t('viewer.promptHint')}
        onPress={() => setIsSheetVisible(true)}
        style={({ pressed }) => [styles.prompt, pressed && styles.pressed]}
      >
        <PromptHeading prompt={image.prompt} caption={caption} />
      </Pressable>
      <IconButton
        icon={Repeat}
        label={t('viewer.reusePrompt')}
        size={20}
        onPress={reusePrompt}
        style={styles.reuseButton}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('viewer.prompt')}
        subtitle={caption}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <ButtonPair>
            <Button
              label={t('common:copy')}
              variant="outlined"
              onPress={() => copyText(image.prompt)}
            />
            <Button label={t('viewer.reusePrompt')} onPress={reusePrompt} />
          </ButtonPair>
        }
      >
        <Text variant="bodyLarge" selectable>
          {image.prompt}
        </Text>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({ opacity, spacing }) => ({
  // The height fits two lines of prompt, so that paging does not resize the image.
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.space8 },
  prompt: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  reuseButton: { marginRight: -spacing.space12 },
  pressed: { opacity: opacity.pressed },
}));
