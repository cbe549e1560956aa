import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/braket/BraketConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/color/ColorConfiguration.js';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import 'mathjax-full/js/input/tex/mathtools/MathtoolsConfiguration.js';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const texInput = new TeX({
  packages: [
    'base',
    'ams',
    'boldsymbol',
    'braket',
    'cancel',
    'color',
    'configmacros',
    'mathtools',
    'mhchem',
  ],
  // Models write these because KaTeX, which most chat sites use, defines them.
  macros: {
    argmax: '\\operatorname*{arg\\,max}',
    argmin: '\\operatorname*{arg\\,min}',
    bm: '\\boldsymbol',
    degree: '{}^\\circ',
    N: '\\mathbb{N}',
    R: '\\mathbb{R}',
    Z: '\\mathbb{Z}',
  },
  // By default MathJax typesets the error message in place of the formula.
  formatError: (_input: unknown, error: { message: string }) => {
    throw new SyntaxError(error.message);
  },
});
const mathDocument = mathjax.document('', {
  InputJax: texInput,
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** Throws if `tex` is invalid. */
export function convertTexToSvg(tex: string, isDisplay: boolean): string {
  // Clears the `\label` names of earlier formulas, which could not be defined again.
  texInput.reset();
  return adaptor.innerHTML(mathDocument.convert(tex, { display: isDisplay }) as LiteElement);
}
