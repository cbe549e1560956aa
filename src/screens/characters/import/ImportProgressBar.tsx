import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '../../../components';
import { createStyles } from '../../../theme';

export interface ImportProgress {
  finishedCount: number;
  fileCount: number;
}

export function ImportProgressBar({ finishedCount, fileCount }: ImportProgress) {
  const { t } = useTranslation('characters');
  const styles = useStyles();
  const label = t('import.progress', { position: finishedCount + 1, count: fileCount });
  return (
    <View style={styles.container}>
      <Text variant="footnote" color="textSecondary" tabular>
        {label}
      </Text>
      <ProgressBar label={label} progress={fileCount > 1 ? finishedCount / fileCount : undefined} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    gap: spacing.space8,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.space8,
  },
}));
