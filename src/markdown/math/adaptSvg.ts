/** In SVG units. MathJax's view box touches the glyphs, so rounding to pixels would crop them. */
const VERTICAL_MARGIN = 50;

const nestedSvgPattern = /(?!^)<svg ([^>]*)>(.*?)<\/svg>/g;
const tableRulePattern = / data-(?:line|frame)="[^"]*"/g;
const browserAttributePattern = / (?:data-[\w-]+|style|class|role|focusable|id)="[^"]*"/g;

interface ViewBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

function readAttribute(markup: string, name: string): string {
  return new RegExp(`(?:^| )${name}="([^"]*)"`).exec(markup)?.[1] ?? '';
}

/** Reads the first `viewBox` attribute in `markup`. */
export function readViewBox(markup: string): ViewBox {
  const values = readAttribute(markup, 'viewBox').split(' ').map(Number);
  const [x = 0, y = 0, width = 0, height = 0] = values;
  return { x, y, width, height };
}

function convertToClippedGroup(_element: string, attributes: string, content: string): string {
  const { x, y, width, height } = readViewBox(attributes);
  const offsetX = Number(readAttribute(attributes, 'x')) - x;
  const offsetY = Number(readAttribute(attributes, 'y')) - y;
  const clipId = ['clip', x, y, width, height].join('_');
  return (
    `<g transform="translate(${offsetX},${offsetY})">` +
    `<defs><clipPath id="${clipId}">` +
    `<rect x="${x}" y="${y}" width="${width}" height="${height}"></rect>` +
    `</clipPath></defs>` +
    `<g clip-path="url(#${clipId})">${content}</g></g>`
  );
}

function addVerticalMargin(viewBoxAttribute: string): string {
  const { x, y, width, height } = readViewBox(viewBoxAttribute);
  return `viewBox="${x} ${y - VERTICAL_MARGIN} ${width} ${height + 2 * VERTICAL_MARGIN}"`;
}

/**
 * Rewrites the parts of MathJax's output that need a browser: the rules of an array, which its style
 * sheet draws, and the nested `<svg>` viewports that crop stretched brackets.
 */
export function adaptSvg(svg: string): string {
  return svg
    .replace(/viewBox="[^"]*"/, addVerticalMargin)
    .replace(tableRulePattern, ' stroke-width="70" fill="none"')
    .replace(browserAttributePattern, '')
    .replace(nestedSvgPattern, convertToClippedGroup);
}
