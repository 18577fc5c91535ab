import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/color/ColorConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js';
import '@mathjax/src/js/input/tex/mathtools/MathtoolsConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import '@mathjax/src/js/input/tex/textcomp/TextcompConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/upgreek/UpgreekConfiguration.js';
import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import type { Typeset } from '@online-classes/contract';
import { piecesOf } from './pieces';

/** None of these can load code or emit links and styles. */
const PACKAGES = [
  'base',
  'ams',
  'boldsymbol',
  'cancel',
  'color',
  'configmacros',
  'gensymb',
  'mathtools',
  'mhchem',
  'textcomp',
  'textmacros',
  'upgreek',
];

/** What Indian textbooks and Word's equations use, and LaTeX itself lacks. */
const MACROS = {
  cosec: String.raw`\operatorname{cosec}`,
  AA: String.raw`\mathring{\mathrm{A}}`,
  bm: [String.raw`\boldsymbol{#1}`, 1],
  mathbfit: [String.raw`\boldsymbol{#1}`, 1],
};

RegisterHTMLHandler(liteAdaptor());
MathJaxTexFont.addExtension(MathJaxMhchemFontExtension);

function refuse(_: unknown, { message }: { message: string }): never {
  throw new Error(message);
}

function asMeant(tex: string) {
  // To TeX a bare % starts a comment, and would hide the rest of "50% of x".
  const whole = tex.replace(/(?<!\\)%/g, '\\%');
  // A line that was copied out of a set of aligned equations keeps its "&=".
  return /(?<!\\)&\s*=/.test(whole) && !whole.includes('\\begin')
    ? `\\begin{aligned}${whole}\\end{aligned}`
    : whole;
}

export function typeset(sources: string[]): Typeset {
  // Made afresh, so that nothing that one teacher's formula defines reaches another's.
  const document = mathjax.document('', {
    InputJax: new TeX({ packages: PACKAGES, macros: MACROS, formatError: refuse }),
    OutputJax: new SVG({ fontData: MathJaxTexFont, fontCache: 'none', linebreaks: { inline: true } }),
  });
  const outlines = new Map<string, string>();
  const drawings = [];
  const failures = [];
  for (const tex of new Set(sources)) {
    try {
      const drawn = document.convert(asMeant(tex), { display: false }) as LiteElement;
      drawings.push({ tex, pieces: piecesOf(drawn, outlines) });
    } catch (error) {
      failures.push({ tex, reason: error instanceof Error ? error.message : String(error) });
    }
  }
  return { formulas: { drawings, outlines: Array.from(outlines, ([path, id]) => ({ id, path })) }, failures };
}
