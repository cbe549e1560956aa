import Globe from 'lucide-react-native/icons/globe';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, ListItem, MonogramTile, Text } from '../../../components';
import { classifyHost, isPublicCleartextUrl } from '../../../http';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { joinCaption } from '../../../text';
import { createStyles, useIsLargeText } from '../../../theme';
import type { ConfiguredHost, ContactedHost } from '../../../usage';

export function HostRow({ contactedHost }: { contactedHost: ContactedHost }) {
  const { origin, host, configurations, requestCount, failureCount, byteCount } = contactedHost;
  const { t } = useTranslation('usage');
  const { formatByteCount } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useAppNavigation();
  const heading = useHostHeading(configurations);
  const requestCountText = t('requestCount', { count: requestCount });
  const scope = classifyHost(origin);
  const description = joinCaption([
    host,
    configurations.some(({ kind }) => kind === 'tool_server') && t('network.host.toolServer'),
    scope !== 'public' && t(`network.host.${scope}`),
    isPublicCleartextUrl(origin) && t('network.host.unencrypted'),
  ]);

  return (
    <ListItem
      {...heading}
      numberOfLines={2}
      caption={isLargeText ? undefined : requestCountText}
      onPress={() => navigation.navigate('RequestLog', { origin })}
    >
      <View style={!isLargeText && styles.details}>
        <Text variant="footnote" color="textTertiary" style={styles.description}>
          {description}
        </Text>
        <Text variant="caption" color="textTertiary" tabular style={styles.byteCount}>
          {joinCaption([isLargeText && requestCountText, formatByteCount(byteCount)])}
        </Text>
      </View>
      {failureCount > 0 && (
        <Text variant="footnote" color="error">
          {t('network.host.failureCount', { count: failureCount })}
        </Text>
      )}
    </ListItem>
  );
}

function useHostHeading(configurations: ConfiguredHost[]) {
  const { t } = useTranslation('usage', { keyPrefix: 'network.host' });
  if (configurations.length === 0) {
    return { title: t('unconfigured'), leading: <IconTile icon={Globe} tone="warning" /> };
  }
  const names = joinCaption(configurations.map(item => item.kind !== 'image_host' && item.name));
  return names
    ? { title: names, leading: <MonogramTile name={names} /> }
    : { title: t('imageHost'), leading: <IconTile icon={ImageIcon} /> };
}

const useStyles = createStyles(({ spacing }) => ({
  details: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.space8,
  },
  description: { flexShrink: 1, minWidth: 0 },
  byteCount: { flexShrink: 0 },
}));
