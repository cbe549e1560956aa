import { useFormatters } from '../../i18n';
import { countTokens, type TokenUsage } from '../../usage';

/** Returns a function that gives "416K", or "~416K" for an estimated count. */
export function useFormatTokens(): (usage: TokenUsage) => string {
  const { formatCompactNumber } = useFormatters();
  return usage => (usage.isEstimated ? '~' : '') + formatCompactNumber(countTokens(usage));
}
