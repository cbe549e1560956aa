import { phoneSize } from '../../dev/phoneMetrics';

export interface Variant {
  name: string;
  colorScheme: 'dark' | 'light';
  languageTag: string;
  viewport: { width: number; height: number };
  fontScale: number;
}

/** The variant in which a spec walks through the app. */
export const defaultVariant: Variant = {
  name: 'dark',
  colorScheme: 'dark',
  languageTag: 'en-GB',
  viewport: phoneSize,
  fontScale: 1,
};

const variants: Variant[] = [
  defaultVariant,
  { ...defaultVariant, name: 'light', colorScheme: 'light' },
  { ...defaultVariant, name: 'chinese', colorScheme: 'light', languageTag: 'zh-Hans-CN' },
  { ...defaultVariant, name: 'narrow', viewport: { width: 320, height: 693 } },
  { ...defaultVariant, name: 'large-text', fontScale: 2 },
];

/** `VARIANTS` is a comma-separated list of names. All are selected by default. */
export const selectedVariants = process.env.VARIANTS?.split(',').map(getVariant) ?? variants;

function getVariant(name: string): Variant {
  const variant = variants.find(candidate => candidate.name === name);
  if (!variant) {
    const names = variants.map(candidate => candidate.name).join(', ');
    throw new Error(`VARIANTS contains "${name}", expected any of ${names}`);
  }
  return variant;
}
