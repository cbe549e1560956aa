import { lazyTypesetter, type MarkdownNode } from '../../markdown';
import { useTheme, type TextVariant } from '../../theme';
import { Text, type TextProps } from '../primitives/Text';
import { TextVariantContext, useMarkdownContext } from './context';
import { FORMULA_SCALE } from './formulas';
import { useLazyModule } from './hooks';

/** The distance from the baseline to the middle of a line, in multiples of the font size. */
const LINE_CENTER_EM = 0.33;

interface TextBlockProps extends TextProps {
  /** A paragraph, heading or table cell. */
  node: MarkdownNode;
}

export function TextBlock({ node, variant, ...textProps }: TextBlockProps) {
  const { appearance } = useMarkdownContext();
  const props = { color: appearance.color, variant: variant ?? appearance.variant, ...textProps };
  const texSources = node.children.flatMap(child =>
    child.type === 'math_inline' ? child.content : []
  );
  return (
    <TextVariantContext value={props.variant}>
      {texSources.length > 0 ? (
        <TextWithFormulas {...props} texSources={texSources} />
      ) : (
        <Text {...props} />
      )}
    </TextVariantContext>
  );
}

interface TextWithFormulasProps extends TextProps {
  variant: TextVariant;
  texSources: string[];
}

/** On a phone a line does not grow for an inline view, so the line height fits the tallest formula. */
function TextWithFormulas({ texSources, ...textProps }: TextWithFormulasProps) {
  const { fontSize, lineHeight } = useTheme().typography[textProps.variant];
  const typesetter = useLazyModule(lazyTypesetter);
  const requiredHeights = texSources.map(tex => {
    const { heightEm = 0, depthEm = 0 } = typesetter?.typesetFormula(tex, false) ?? {};
    const extentEm = Math.max(heightEm - depthEm - LINE_CENTER_EM, depthEm + LINE_CENTER_EM);
    return Math.round(2 * extentEm * fontSize * FORMULA_SCALE);
  });

  return <Text {...textProps} style={{ lineHeight: Math.max(lineHeight, ...requiredHeights) }} />;
}
