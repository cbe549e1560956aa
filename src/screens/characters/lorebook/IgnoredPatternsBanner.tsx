import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listIgnoredPatternKeys } from '../../../characters';
import { Banner } from '../../../components';
import type { Lorebook } from '../../../core';
import { createStyles } from '../../../theme';

export function IgnoredPatternsBanner({ lorebook }: { lorebook: Lorebook }) {
  const { t } = useTranslation('characters');
  const styles = useStyles();
  const ignoredKeys = useMemo(() => listIgnoredPatternKeys(lorebook), [lorebook]);
  const [firstKey] = ignoredKeys;
  if (!firstKey) return null;

  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        title={t('lorebook.ignoredPatterns', { count: ignoredKeys.length })}
        description={t('lorebook.ignoredPatternsHint', { key: firstKey })}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { marginBottom: spacing.space12 },
}));
