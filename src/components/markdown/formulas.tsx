import { memo, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { lazyTypesetter } from '../../markdown';
import { createStyles, useFontScale, useTheme, type TextVariant } from '../../theme';
import { CodeBlock } from './CodeBlock';
import { TextVariantContext, useMarkdownContext } from './context';
import { useLazyModule } from './hooks';
import { InlineBox } from './InlineBox';
import { InlineCode } from './inlines';
import { OverflowScrollView } from './OverflowScrollView';

/** TeX's fonts have a smaller x-height than Inter. */
export const FORMULA_SCALE = 1.125;
/** The screen margins and one level of list indentation. */
const INLINE_MARGIN = 60;

interface FormulaLayout {
  svg: string;
  width: number;
  height: number;
  depth: number;
}

function useFormulaLayout(
  tex: string,
  isDisplay: boolean,
  variant: TextVariant
): FormulaLayout | 'loading' | 'invalid' {
  const em = useTheme().typography[variant].fontSize * useFontScale() * FORMULA_SCALE;
  const typesetter = useLazyModule(lazyTypesetter);
  if (!typesetter) return 'loading';
  const formula = typesetter.typesetFormula(tex, isDisplay);
  if (!formula) return 'invalid';
  const { svg, widthEm, heightEm, depthEm } = formula;
  return { svg, width: widthEm * em, height: heightEm * em, depth: depthEm * em };
}

function FormulaImage({ tex, layout }: { tex: string; layout: FormulaLayout }) {
  const { colors } = useTheme();
  const { appearance } = useMarkdownContext();
  return (
    <View accessible role="img" aria-label={tex}>
      <SvgXml
        xml={layout.svg}
        width={layout.width}
        height={layout.height}
        color={colors[appearance.color]}
      />
    </View>
  );
}

export const InlineMath = memo(function InlineMath({ tex }: { tex: string }) {
  const layout = useFormulaLayout(tex, false, useContext(TextVariantContext));
  const maxWidth = useWindowDimensions().width - INLINE_MARGIN;
  if (layout === 'loading') return null;
  if (layout === 'invalid') return <InlineCode code={tex} />;

  const image = <FormulaImage tex={tex} layout={layout} />;
  return (
    <InlineBox width={Math.min(layout.width, maxWidth)} height={layout.height} depth={layout.depth}>
      {layout.width > maxWidth ? (
        <OverflowScrollView indicatorPosition="center">{image}</OverflowScrollView>
      ) : (
        image
      )}
    </InlineBox>
  );
});

export const DisplayMath = memo(function DisplayMath({ tex }: { tex: string }) {
  const styles = useStyles();
  const { appearance, onCopyCode } = useMarkdownContext();
  const layout = useFormulaLayout(tex, true, appearance.variant);
  if (layout === 'loading') return null;
  if (layout === 'invalid') return <CodeBlock code={tex} language="latex" onCopy={onCopyCode} />;

  return (
    <OverflowScrollView indicatorPosition="center">
      <View style={styles.display}>
        <FormulaImage tex={tex} layout={layout} />
      </View>
    </OverflowScrollView>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  display: { paddingVertical: spacing.space4 },
}));
