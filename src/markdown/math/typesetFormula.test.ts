import { typesetFormula } from './typesetFormula';

test('returns the size of a formula and its depth below the baseline', () => {
  expect(typesetFormula('y', false)).toMatchObject({
    widthEm: 0.49,
    heightEm: 0.747,
    depthEm: 0.255,
  });
});

test.each([
  String.raw`\begin{aligned} a &= b \\ c &= d \end{aligned}`,
  String.raw`\begin{equation} E = mc^2 \tag{1} \end{equation}`,
  String.raw`\boxed{\boldsymbol{x} \in \mathbb{R}^n}`,
  String.raw`\ce{2H2 + O2 -> 2H2O}`,
  String.raw`\text{面积} = \pi r^2`,
  String.raw`f \coloneqq \begin{dcases} 1 & x > 0 \end{dcases}`,
  String.raw`\argmax_{\bm{x} \in \R^n} 30\degree`,
])('typesets %s', tex => {
  expect(typesetFormula(tex, true)?.svg).toMatch(/^<svg .*<path .*<\/svg>$/);
});

test.each([
  String.raw`\frac{1}{`,
  String.raw`\unknown{x}`,
  String.raw`\href{https://example.com}{x}`,
  String.raw`\rule{500em}{500em}`,
])('returns null for %j', tex => {
  expect(typesetFormula(tex, true)).toBeNull();
});

test('breaks a line outside an environment', () => {
  expect(typesetFormula(String.raw`a \\ b`, true)?.heightEm).toBeGreaterThan(2);
});

test('converts a formula only once', () => {
  expect(typesetFormula('x^2', false)).toBe(typesetFormula('x^2', false));
});

test('gives the rules of an array a stroke', () => {
  const formula = typesetFormula(String.raw`\begin{array}{c|c} a & b \end{array}`, true);

  expect(formula?.svg).toContain('<line stroke-width="70" fill="none"');
});

test('crops a stretched line without a nested viewport', () => {
  const formula = typesetFormula(String.raw`\overline{a+b+c}`, true);

  expect(formula?.svg.match(/<svg|<clipPath/g)).toEqual(['<svg', '<clipPath']);
});
