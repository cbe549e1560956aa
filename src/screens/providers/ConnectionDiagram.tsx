import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import Monitor from 'lucide-react-native/icons/monitor';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppLogo, Icon, Text } from '../../components';
import { createStyles, useIsNarrowWindow, useTheme } from '../../theme';

const destinations = [
  { key: 'hosted', icon: Cloud },
  { key: 'computer', icon: Monitor },
  { key: 'server', icon: Server },
] as const;

/** A decorative drawing of the app connected, through a key, to each kind of provider. */
export function ConnectionDiagram() {
  const { t } = useTranslation('providers');
  const { colors } = useTheme();
  const styles = useStyles();
  const logoSize = useIsNarrowWindow() ? 56 : 88;
  return (
    <View aria-hidden style={styles.diagram}>
      <AppLogo size={logoSize} />
      <View style={styles.connectors}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 114 164" preserveAspectRatio="none">
            <Path
              d="M0 82H114M56 82C92 82 80 22 114 22M56 82C92 82 80 142 114 142"
              fill="none"
              stroke={colors.borderStrong}
              strokeWidth={1.5}
            />
          </Svg>
        </View>
        <View style={styles.key}>
          <Icon icon={KeyRound} size={16} color="accent" />
        </View>
      </View>
      <View style={styles.destinations}>
        {destinations.map(({ key, icon }) => (
          <View key={key} style={styles.destination}>
            <Icon icon={icon} size={18} />
            <Text variant="footnote" font="medium" color="textSecondary" allowFontScaling={false}>
              {t(`firstRun.destinations.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  diagram: { flexDirection: 'row', alignItems: 'center' },
  connectors: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  key: {
    left: '35%',
    marginLeft: -16,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentContainer,
  },
  destinations: { gap: spacing.space16 },
  destination: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space8,
    paddingHorizontal: spacing.space12,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
