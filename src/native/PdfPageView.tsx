import { StyleSheet } from 'react-native';
import { PdfView } from 'react-native-pdf-light';

import type { PdfPageViewProps } from '../platform';
import { getAbsolutePath } from './dataDirectory';

export function PdfPageView({ path, pageNumber, onError }: PdfPageViewProps) {
  return (
    <PdfView
      source={getAbsolutePath(path)}
      page={pageNumber - 1}
      resizeMode="contain"
      onError={({ message }) => onError(message)}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', height: '100%' },
});
