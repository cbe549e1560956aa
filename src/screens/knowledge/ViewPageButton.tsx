import FileSearch from 'lucide-react-native/icons/file-search';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BottomSheet, Button, ErrorBanner } from '../../components';
import type { KnowledgeDocument } from '../../core';
import { useServices } from '../../state/hooks';
import { createStyles } from '../../theme';

const ZOOMED_SCALE = 2;

interface PdfPageProps {
  document: KnowledgeDocument;
  pageNumber: number;
}

/** Opens one page of a PDF as it was laid out. */
export function ViewPageButton({
  document,
  pageNumber,
  compact,
}: PdfPageProps & { compact?: boolean }) {
  const { t } = useTranslation('knowledge');
  const [isPageVisible, setIsPageVisible] = useState(false);
  return (
    <>
      <Button
        label={t('source.viewPage')}
        icon={FileSearch}
        variant="tonal"
        compact={compact}
        onPress={() => setIsPageVisible(true)}
      />
      <BottomSheet
        visible={isPageVisible}
        title={document.name}
        subtitle={t('preview.page', { pageNumber })}
        fullHeight
        scrollable={false}
        swipeable={false}
        onClose={() => setIsPageVisible(false)}
      >
        <ZoomablePdfPage document={document} pageNumber={pageNumber} />
      </BottomSheet>
    </>
  );
}

function ZoomablePdfPage({ document, pageNumber }: PdfPageProps) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const { PdfPageView } = useServices();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const [errorDetail, setErrorDetail] = useState<string | null>(null);
  const scale = isZoomed ? ZOOMED_SCALE : 1;

  if (errorDetail !== null) {
    return (
      <View style={styles.content}>
        <ErrorBanner
          error={errorDetail}
          title={t('source.pageFailed')}
          description={t('source.pageFailedDescription')}
        />
      </View>
    );
  }
  return (
    <View style={styles.content}>
      <View style={styles.frame}>
        <ScrollView onLayout={event => setViewport(event.nativeEvent.layout)}>
          <ScrollView horizontal>
            <View style={{ width: viewport.width * scale, height: viewport.height * scale }}>
              <PdfPageView path={document.path} pageNumber={pageNumber} onError={setErrorDetail} />
            </View>
          </ScrollView>
        </ScrollView>
      </View>
      <Button
        label={t(isZoomed ? 'source.zoomOut' : 'source.zoomIn')}
        icon={isZoomed ? ZoomOut : ZoomIn}
        variant="outlined"
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  content: { flex: 1, gap: spacing.space12, padding: spacing.space16, paddingTop: 0 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
  },
}));
