import { darkColors, lightColors, tones, type ColorName } from './colors';

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function getContrastRatio(foreground: string, background: string): number {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_name, colors) => {
  const toneForegrounds = Object.values(tones).map(tone => tone.foreground);
  const toneContainers = Object.values(tones).map(tone => tone.container);

  function getMinimumContrast(foregrounds: ColorName[], backgrounds: ColorName[]): number {
    return Math.min(
      ...foregrounds.flatMap(foreground =>
        backgrounds.map(background => getContrastRatio(colors[foreground], colors[background]))
      )
    );
  }

  test('text has a contrast of at least 4.5 on every surface and container', () => {
    const contrast = getMinimumContrast(
      ['textPrimary', 'textTertiary', ...toneForegrounds],
      ['background', 'surface', ...toneContainers]
    );
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  test('onAccent has a contrast of at least 4.5 on every solid fill', () => {
    expect(getMinimumContrast(['onAccent'], toneForegrounds)).toBeGreaterThanOrEqual(4.5);
  });

  test('syntax colours have a contrast of at least 4.5 on codeBackground', () => {
    const contrast = getMinimumContrast(
      ['syntaxKeyword', 'syntaxString', 'syntaxNumber', 'syntaxFunction', 'syntaxComment'],
      ['codeBackground']
    );
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
