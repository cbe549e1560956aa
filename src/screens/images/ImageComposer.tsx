import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SnackbarAnchor } from '../../components';
import { ComposerFrame } from '../../components/composer/ComposerFrame';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';
import { selectActiveBatch, selectImagePrompt, setImagePrompt } from '../../state/imagesSlice';
import { createStyles } from '../../theme';
import { ImageOptionChips } from './ImageOptionChips';
import { useImageOptions } from './useImageOptions';

export function ImageComposer() {
  const { t } = useTranslation('images');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { imageGenerator } = useServices();
  const prompt = useAppSelector(selectImagePrompt);
  const activeBatch = useAppSelector(selectActiveBatch);
  const request = useImageOptions().createRequest(prompt);

  function sendPrompt() {
    if (!request) return;
    Keyboard.dismiss();
    dispatch(setImagePrompt(''));
    void imageGenerator.startBatch(request);
  }

  return (
    <SnackbarAnchor style={styles.container}>
      <ComposerFrame
        label={t('composer.placeholder')}
        text={prompt}
        onChangeText={text => dispatch(setImagePrompt(text))}
        canSend={request !== null}
        onSend={sendPrompt}
        isRunning={activeBatch?.error === null}
        onStop={imageGenerator.stopAll}
      >
        <ImageOptionChips />
      </ComposerFrame>
    </SnackbarAnchor>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.space4,
    paddingBottom: spacing.space12,
  },
}));
