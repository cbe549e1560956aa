import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createStyles, useFontScale, useTheme } from '../../theme';
import { Text } from '../primitives/Text';
import { useMarkdownContext } from './context';
import { InlineBox } from './InlineBox';

const MARKER_SIZE = 18;
const DIGIT_WIDTH = 6;
const INLINE_GAP = 3;
/** Centres the marker on the capital letters beside it. */
const DEPTH_RATIO = 0.18;

interface CitationMarkerProps {
  citationNumber: number;
}

function useMarkerSize(citationNumber: number) {
  const fontScale = useFontScale();
  const extraDigitCount = String(citationNumber).length - 1;
  return {
    width: (MARKER_SIZE + extraDigitCount * DIGIT_WIDTH) * fontScale,
    height: MARKER_SIZE * fontScale,
  };
}

/** The numbered square that identifies a source, in a reply and in the source's chip. */
export function CitationMarker({ citationNumber }: CitationMarkerProps) {
  const styles = useStyles();
  const size = useMarkerSize(citationNumber);
  return (
    <View style={[styles.marker, size]}>
      <Text variant="tabLabel" color="accent">
        {citationNumber}
      </Text>
    </View>
  );
}

interface InlineCitationProps extends CitationMarkerProps {
  followsCitation: boolean;
}

export function InlineCitation({ citationNumber, followsCitation }: InlineCitationProps) {
  const { t } = useTranslation('markdown');
  const styles = useStyles();
  const { onCitationPress } = useMarkdownContext();
  const { width, height } = useMarkerSize(citationNumber);
  const { touchTarget } = useTheme().sizes;
  const verticalSlop = (touchTarget - height) / 2;
  const missingWidth = Math.max(0, touchTarget - width - INLINE_GAP);
  // A later view receives a touch first, so in "[1][2]" a slop on the left of 2 would cover 1.
  const left = followsCitation ? 0 : missingWidth / 2;
  const hitSlop = { top: verticalSlop, bottom: verticalSlop, left, right: missingWidth - left };

  return (
    <InlineBox width={width + INLINE_GAP} height={height} depth={height * DEPTH_RATIO}>
      <Pressable
        role="button"
        aria-label={t('citation', { number: citationNumber })}
        hitSlop={hitSlop}
        onPress={() => onCitationPress?.(citationNumber)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <CitationMarker citationNumber={citationNumber} />
      </Pressable>
    </InlineBox>
  );
}

const useStyles = createStyles(({ colors, opacity, radius }) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.accentContainer,
  },
  button: { alignItems: 'center' },
  pressed: { opacity: opacity.pressed },
}));
