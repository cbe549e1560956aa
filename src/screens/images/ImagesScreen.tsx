import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  Banner,
  EmptyState,
  QueryStatus,
  QueryView,
  RootAppBar,
  Screen,
  ScreenScrollView,
  SuggestionList,
} from '../../components';
import type { Model } from '../../core';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useGetImageOverviewQuery } from '../../state/imagesApi';
import { selectActiveBatch, setImagePrompt } from '../../state/imagesSlice';
import { BatchView } from './BatchView';
import { EarlierImagesRow } from './EarlierImagesRow';
import { ImageComposer } from './ImageComposer';
import { useImageOptions } from './useImageOptions';

export function ImagesScreen() {
  const { t } = useTranslation('images');
  const { modelQuery } = useImageOptions();
  return (
    <Screen>
      <RootAppBar title={t('title')} />
      <QueryView query={modelQuery}>
        {model => (
          <KeyboardAvoidingView behavior="padding" style={styles.body}>
            <Overview model={model} />
            {model && <ImageComposer />}
          </KeyboardAvoidingView>
        )}
      </QueryView>
    </Screen>
  );
}

function Overview({ model }: { model: Model | null }) {
  const activeBatch = useAppSelector(selectActiveBatch);
  const query = useGetImageOverviewQuery(activeBatch?.id ?? null);
  if (!query.data) {
    return (
      <View style={styles.body}>
        <QueryStatus query={query} />
      </View>
    );
  }

  const { batchImages, earlierImages } = query.data;
  // `query.data` holds the previous batch until the new one has been read.
  const images = batchImages.filter(image => !activeBatch || image.batchId === activeBatch.id);
  const hasBatch = activeBatch !== null || images.length > 0;
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {!model && <NoModelNotice isCompact={hasBatch} />}
      {model && !hasBatch && <PromptSuggestions modelName={model.displayName} />}
      {hasBatch && <BatchView images={images} activeBatch={activeBatch} />}
      {earlierImages && <EarlierImagesRow {...earlierImages} />}
    </ScreenScrollView>
  );
}

function NoModelNotice({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('images');
  const navigation = useAppNavigation();
  const content = {
    icon: ImageOff,
    title: t('noModel.title'),
    description: t('noModel.description'),
  };
  const action = { label: t('noModel.action'), onPress: () => navigation.navigate('Providers') };
  return isCompact ? (
    <Banner {...content} tone="warning" actions={[action]} />
  ) : (
    <EmptyState {...content} action={action} />
  );
}

function PromptSuggestions({ modelName }: { modelName: string }) {
  const { t } = useTranslation('images');
  const dispatch = useAppDispatch();
  return (
    <>
      <EmptyState
        icon={ImageIcon}
        title={t('empty.title')}
        description={t('empty.description', { model: modelName })}
      />
      <SuggestionList
        prompts={t('empty.prompts', { returnObjects: true })}
        onSelect={prompt => dispatch(setImagePrompt(prompt))}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
