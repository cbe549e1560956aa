import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { createStyles, logoColors } from '../../theme';

/** The drawing of assets/icon/icon.svg. */
export function AppLogo({ size = 56 }: { size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 4 }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1024 1024">
        <Path
          fill={logoColors.page}
          d="M332 172H588L768 352V708a76 76 0 0 1-76 76H404L295 866c-16 12-39 1-39-19V248a76 76 0 0 1 76-76Z"
        />
        <Path fill={logoColors.foldShadow} d="M636 348H764L768 352V480Z" />
        <Path fill={logoColors.fold} d="M588 172L768 352H644a56 56 0 0 1-56-56Z" />
        <G
          fill="none"
          stroke={logoColors.background}
          strokeWidth={50}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={416} cy={556} r={66} />
          <Path d="M486 556H674V630M594 556V610" />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    backgroundColor: logoColors.background,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
