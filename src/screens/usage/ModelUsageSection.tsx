import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Footnote, ListGroup, ListItem, Section, Text } from '../../components';
import { useFormatters } from '../../i18n';
import { joinCaption } from '../../text';
import { useTheme } from '../../theme';
import type { ModelUsage, UsageReport } from '../../usage';
import { getSeriesColor } from './chart/chartData';
import { useFormatTokens } from './useFormatTokens';

/** The totals per model, which are also the chart's legend. */
export function ModelUsageSection({ report: { models, totals } }: { report: UsageReport }) {
  const { t } = useTranslation('usage');
  const { colors } = useTheme();
  const formatTokens = useFormatTokens();
  const isNameAmbiguous = (name: string) =>
    models.filter(model => model.modelName === name).length > 1;

  return (
    <Section title={t('byModel')}>
      <ListGroup>
        {models.map((model, index) => (
          <ListItem
            key={model.modelId}
            leading={
              <View style={[styles.swatch, { backgroundColor: colors[getSeriesColor(index)] }]} />
            }
            title={model.modelName}
            numberOfLines={2}
            subtitle={joinCaption([
              isNameAmbiguous(model.modelName) && model.providerName,
              t('tokenCount', { tokens: formatTokens(model) }),
              t('requestCount', { count: model.requestCount }),
            ])}
            trailing={<ModelCost model={model} />}
          />
        ))}
      </ListGroup>
      <Footnote>
        {t('billingNote')} {totals.isEstimated && t('estimateNote')}
      </Footnote>
    </Section>
  );
}

function ModelCost({ model: { costUsd, isLocal } }: { model: ModelUsage }) {
  const { t } = useTranslation('usage');
  const { formatCost } = useFormatters();
  if (costUsd) return <Text tabular>{formatCost(costUsd)}</Text>;

  const hostedLabel = t(costUsd === null ? 'noPrice' : 'free');
  return (
    <Text variant="bodySmall" color="textTertiary">
      {isLocal ? t('local') : hostedLabel}
    </Text>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
