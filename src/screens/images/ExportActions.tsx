import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, useSnackbar } from '../../components';
import { hasErrorCode } from '../../core';
import { shareImages } from '../../images';
import { useServices } from '../../state/hooks';
import { createStyles } from '../../theme';
import { PermissionNotice } from '../chat/composer/notices';

/** Save to Photos and Share. `children` follow the buttons, at the end of their row. */
export function ExportActions({ paths, children }: { paths: string[]; children?: ReactNode }) {
  const { t } = useTranslation('images');
  const styles = useStyles();
  const { haptics, photoLibrary, shareSheet } = useServices();
  const { showError, showSnackbar } = useSnackbar();
  const [saveState, setSaveState] = useState<'idle' | 'saving' | 'denied'>('idle');

  async function saveToPhotos() {
    setSaveState('saving');
    try {
      for (const path of paths) await photoLibrary.saveImage(path);
      haptics.playFeedback('success');
      showSnackbar({ title: t('export.saved'), tone: 'success' });
    } catch (error) {
      haptics.playFeedback('error');
      if (hasErrorCode(error, 'permission_denied')) return setSaveState('denied');
      showError(error);
    }
    setSaveState('idle');
  }

  return (
    <>
      {saveState === 'denied' && (
        <PermissionNotice permission="saving" onDismiss={() => setSaveState('idle')} />
      )}
      <View style={styles.row}>
        <Button
          label={t('export.save')}
          icon={Download}
          variant="tonal"
          compact
          loading={saveState === 'saving'}
          onPress={saveToPhotos}
        />
        <Button
          label={t('export.share')}
          icon={Share}
          variant="outlined"
          compact
          onPress={() => shareImages(shareSheet, paths).catch(showError)}
        />
        <View style={styles.trailing}>{children}</View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.space8 },
  trailing: { flexDirection: 'row', marginLeft: 'auto' },
}));
