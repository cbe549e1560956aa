import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../src/core';
import type { PdfPageViewProps } from '../../src/platform';
import { fetchFromServer } from './install';
import { getFileUrl } from './remoteStorage';

export function PdfPageView({ path, pageNumber, onError }: PdfPageViewProps) {
  const [imageUri, setImageUri] = useState<string>();
  const reportError = useEffectEvent((error: unknown) => onError(getErrorMessage(error)));

  useEffect(() => {
    let isCurrent = true;
    renderPage(path, pageNumber).then(
      uri => isCurrent && setImageUri(uri),
      (error: unknown) => isCurrent && reportError(error)
    );
    return () => {
      isCurrent = false;
    };
  }, [path, pageNumber]);

  if (!imageUri) return null;
  return <Image source={{ uri: imageUri }} resizeMode="contain" style={styles.page} />;
}

async function renderPage(path: string, pageNumber: number): Promise<string> {
  const { renderPageAsImage } = await import('unpdf');
  const response = await fetchFromServer(getFileUrl(path));
  const bytes = new Uint8Array(await response.arrayBuffer());
  return renderPageAsImage(bytes, pageNumber, { scale: 2, toDataURL: true });
}

const styles = StyleSheet.create({ page: { flex: 1 } });
