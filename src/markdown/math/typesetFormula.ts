import { adaptSvg, readViewBox } from './adaptSvg';
import { convertTexToSvg } from './mathJax';

/** Sizes are multiples of the font size. */
interface Formula {
  svg: string;
  widthEm: number;
  heightEm: number;
  /** The part of `heightEm` that is below the baseline. */
  depthEm: number;
}

const SVG_UNITS_PER_EM = 1_000;
const MAX_TEX_LENGTH = 4_000;
/** Android draws an SVG into a bitmap of its full size, and crashes if that bitmap is too large. */
const MAX_AREA_SQUARE_EM = 2_000;
const MAX_CACHE_SIZE = 500;
const tagPattern = /\\tag\*?\{([^{}]*)\}/g;

const formulaCache = new Map<string, Formula | null>();

function adaptTex(source: string): string {
  // MathJax aligns `\tag` to the page, which gives the SVG no width of its own.
  const tex = source.replace(tagPattern, '\\qquad\\text{($1)}');
  // MathJax ignores a line break outside an environment.
  return tex.includes('\\\\') && !tex.includes('\\begin') ? `\\displaylines{${tex}}` : tex;
}

function createFormula(tex: string, isDisplay: boolean): Formula | null {
  if (tex.length > MAX_TEX_LENGTH) return null;
  let svg: string;
  try {
    svg = adaptSvg(convertTexToSvg(adaptTex(tex), isDisplay));
  } catch {
    return null;
  }
  const { y, width, height } = readViewBox(svg);
  const widthEm = width / SVG_UNITS_PER_EM;
  const heightEm = height / SVG_UNITS_PER_EM;
  if (widthEm <= 0 || widthEm * heightEm > MAX_AREA_SQUARE_EM) return null;
  return { svg, widthEm, heightEm, depthEm: (y + height) / SVG_UNITS_PER_EM };
}

/** Returns `null` if `tex` is invalid or too large. Results are cached. */
export function typesetFormula(tex: string, isDisplay: boolean): Formula | null {
  const cacheKey = `${isDisplay}:${tex}`;
  let formula = formulaCache.get(cacheKey);
  if (formula === undefined) {
    if (formulaCache.size === MAX_CACHE_SIZE) formulaCache.clear();
    formula = createFormula(tex, isDisplay);
    formulaCache.set(cacheKey, formula);
  }
  return formula;
}
