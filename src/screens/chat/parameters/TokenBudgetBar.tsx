import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getReplyReserve, getTokenBudget } from '../../../chat';
import { Text } from '../../../components';
import { sumBy, type Model } from '../../../core';
import { useFormatters } from '../../../i18n';
import { createStyles, useTheme } from '../../../theme';
import { contextParts, partColors, type ContextTokenCounts } from './contextParts';

export function TokenBudgetBar({
  tokenCounts,
  model,
}: {
  tokenCounts: ContextTokenCounts;
  model: Model;
}) {
  const { t } = useTranslation('chat');
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const tokenBudget = getTokenBudget(model);
  const tokenCount = sumBy(contextParts, part => tokenCounts[part]);
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Text variant="display" tabular>
          {formatNumber(tokenCount)}
        </Text>
        <Text variant="bodySmall" color="textTertiary" style={styles.budget}>
          {t('inspector.budget', { tokenBudget: formatNumber(tokenBudget) })}
        </Text>
        <Text variant="bodySmall" font="semiBold" color="textSecondary">
          {`${Math.ceil((100 * tokenCount) / tokenBudget)}%`}
        </Text>
      </View>
      <View style={styles.track}>
        {contextParts
          .filter(part => tokenCounts[part] > 0)
          .map(part => (
            <View
              key={part}
              style={[
                styles.segment,
                { flex: tokenCounts[part], backgroundColor: colors[partColors[part]] },
              ]}
            />
          ))}
        <View style={{ flex: tokenBudget - tokenCount }} />
      </View>
      <Text variant="caption" color="textTertiary">
        {t('inspector.estimate', {
          contextLimit: formatNumber(model.contextLimit),
          replyReserve: formatNumber(getReplyReserve(model)),
        })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  container: { gap: spacing.space8 },
  summary: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.space8 },
  budget: { flex: 1 },
  track: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { minWidth: 4 },
}));
