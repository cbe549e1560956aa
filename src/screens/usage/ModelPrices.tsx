import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { joinCaption } from '../../text';
import { hasPrice, type TokenPrices } from '../../usage';

/** A line for a model's row. Renders nothing for a model without a price. */
export function ModelPrices({ model }: { model: TokenPrices }) {
  const { t } = useTranslation('usage');
  if (!hasPrice(model)) return null;

  const { inputPricePerMillionTokens: inputPrice, outputPricePerMillionTokens: outputPrice } =
    model;
  const prices = joinCaption([
    !!inputPrice && t('prices.input', { price: formatPrice(inputPrice) }),
    !!outputPrice && t('prices.output', { price: formatPrice(outputPrice) }),
  ]);
  return (
    <Text variant="caption" color="textTertiary">
      {prices ? t('prices.perMillionTokens', { prices }) : t('free')}
    </Text>
  );
}

/** Keeps a third decimal, as in "$0.075". */
function formatPrice(priceUsd: number): string {
  return `$${priceUsd.toFixed(3).replace(/0$/, '')}`;
}
