import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, Text } from '../../components';
import { useFormatters } from '../../i18n';
import { createStyles, useIsLargeText } from '../../theme';
import type { UsageReport } from '../../usage';
import { useFormatTokens } from './useFormatTokens';

const UNKNOWN_COST = '–';
const MIN_CARD_WIDTH = 150;

export function TotalCards({ report }: { report: UsageReport }) {
  const { totals } = report;
  const { t } = useTranslation('usage');
  const { formatCompactNumber, formatCost } = useFormatters();
  const formatTokens = useFormatTokens();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  const cards = [
    {
      label: t('metrics.tokens'),
      value: formatTokens(totals),
      caption: t('tokenSplit', {
        tokensIn: formatCompactNumber(totals.tokensIn),
        tokensOut: formatCompactNumber(totals.tokensOut),
      }),
    },
    {
      label: t('estimatedCost'),
      value: totals.costUsd === null ? UNKNOWN_COST : formatCost(totals.costUsd),
      caption: t(`pricing.${classifyPricing(report)}`),
    },
  ];

  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      {cards.map(({ label, value, caption }) => (
        <ListGroup key={label} style={!isLargeText && styles.rowItem}>
          <View accessible style={styles.card}>
            <Text variant="caption" color="textTertiary">
              {label}
            </Text>
            <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text variant="caption" color="textTertiary">
              {caption}
            </Text>
          </View>
        </ListGroup>
      ))}
    </View>
  );
}

function classifyPricing({ totals, models }: UsageReport) {
  const hasUnpricedModel = models.some(model => model.costUsd === null && !model.isLocal);
  if (totals.costUsd === null) return hasUnpricedModel ? 'none' : 'local';
  return hasUnpricedModel ? 'partial' : 'complete';
}

const useStyles = createStyles(({ spacing }) => ({
  cards: { gap: spacing.space8 },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  rowItem: { flexGrow: 1, flexBasis: MIN_CARD_WIDTH },
  card: { gap: 2, paddingVertical: spacing.space12, paddingHorizontal: spacing.rowPadding },
}));
