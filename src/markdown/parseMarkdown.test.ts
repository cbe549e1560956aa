import { serializeMarkdown } from '../../test/support/serializeMarkdown';
import { parseMarkdown } from './parseMarkdown';

describe('ordinary text', () => {
  test.each([
    'It costs $5, or $10 with delivery.',
    'Between $5-$10 or US$20 and CA$30',
    'From 5$ to 10$, or 5$/10$',
    'From 5 $ to 10 $ a month',
    '售价5$，运费3$。',
    '在10$到20$之间',
    'Pay $5 now and 10$ later',
    '原价$5，现价3$。',
    'Prices are $$ or $$$',
    '$$ - moderate prices',
    'Use $HOME/$USER or $PATH:$HOME',
    'Write ${first}${second}',
    'Rename snake_case_name to other_name',
    'Edit __init__.py',
    '2*3*4 = 24',
    '(a+b)*(c+d)*e',
    'x**2 + y**2',
    'Match src/*.ts and lib/**/*.js',
    'Wrap it in <div> and </div>, as in List<String>',
    '<script>alert(1)</script>',
    'Open main.py or README.md',
    '"Quotes" -- (c) ...',
    '[Alice]: Hello',
    'About ~5 to ~10 minutes',
    '好呀~~我们走吧~~',
    'First line\nSecond line',
  ])('keeps %j unchanged', text => {
    expect(serializeMarkdown(text)).toBe(`<p>${text}</p>`);
  });

  test('keeps escaped brackets as brackets', () => {
    expect(serializeMarkdown('See \\[1\\].')).toBe('<p>See [1].</p>');
  });
});

test.each(['---', '==='])('reads %s directly below a paragraph as a rule', rule => {
  expect(serializeMarkdown(`She left.\n${rule}\nDawn.`)).toBe('<p>She left.</p><hr><p>Dawn.</p>');
});

test('keeps a code fence inside a markdown fence of the same length', () => {
  expect(serializeMarkdown('```markdown\n```sh\nls\n```\n```\nDone')).toBe(
    '<code_block>```sh\nls\n```\n</code_block><p>Done</p>'
  );
});

describe('emphasis', () => {
  test.each([
    ['请看**“第三章”**的例题', '请看<b>“第三章”</b>的例题'],
    ['**注意：**这是重点', '<b>注意：</b>这是重点'],
    ['**S**ingle', '<b>S</b>ingle'],
    ['*smiles*(softly) **Step**1', '<i>smiles</i>(softly) <b>Step</b>1'],
    ['**yes**/**no**', '<b>yes</b>/<b>no</b>'],
    ['***both*** and ~~old~~', '<b><i>both</i></b> and <s>old</s>'],
    ['**Note:**text', '<b>Note:</b>text'],
    ['**Note: **text', '<b>Note: </b>text'],
    ['*She nods.*Yes.', '<i>She nods.</i>Yes.'],
    ['*She nods. *"Yes." *She goes. *', '<i>She nods. </i>"Yes." <i>She goes. </i>'],
    ['*No. *Never* again.*', '<i>No. </i><i>Never</i><i> again.</i>'],
    ['我~~才不喜欢呢~~很喜欢', '我<s>才不喜欢呢</s>很喜欢'],
    ['__bold__', '<b>bold</b>'],
    ['**$5** or **$6**', '<b>$5</b> or <b>$6</b>'],
  ])('parses %j', (source, expected) => {
    expect(serializeMarkdown(source)).toBe(`<p>${expected}</p>`);
  });

  test('flattens emphasis that is nested 5,000 levels deep', () => {
    const delimiters = '*'.repeat(10_000);

    expect(serializeMarkdown(`${delimiters}a${delimiters}`)).toBe('<p><b>a</b></p>');
  });
});

describe('math', () => {
  test('parses formulas that touch Chinese text', () => {
    expect(serializeMarkdown('面积$r^2$（$r$为半径）')).toBe(
      '<p>面积<math_inline>r^2</math_inline>（<math_inline>r</math_inline>为半径）</p>'
    );
  });

  test.each(['$a_1*b_1$', '$ a_1*b_1 $', '$$a_1*b_1$$', '\\( a_1*b_1 \\)', '\\[a_1*b_1\\]'])(
    'parses %j within a line',
    formula => {
      expect(serializeMarkdown(`${formula} holds`)).toBe(
        '<p><math_inline>a_1*b_1</math_inline> holds</p>'
      );
    }
  );

  test.each(['ad - bc', '2 + xy', 'f(x) dx', '42'])('parses $%s$ without TeX commands', tex => {
    expect(serializeMarkdown(`$${tex}$`)).toBe(`<p><math_inline>${tex}</math_inline></p>`);
  });

  test('parses a formula that is followed by a suffix', () => {
    expect(serializeMarkdown('the $n$th')).toBe('<p>the <math_inline>n</math_inline>th</p>');
  });

  test('parses a formula after a price', () => {
    expect(serializeMarkdown('$5 times $x$')).toBe('<p>$5 times <math_inline>x</math_inline></p>');
  });

  test.each(['$$x + 1$$', '$$\nx + 1\n$$', '$$\n\nx + 1\n\n$$', '\\[\nx + 1\n\\]'])(
    'parses %j as a block that ends the preceding paragraph',
    formula => {
      expect(serializeMarkdown(`So:\n${formula}\nDone`)).toBe(
        '<p>So:</p><math_block>x + 1</math_block><p>Done</p>'
      );
    }
  );

  test('parses a formula that opens at the end of a line of text', () => {
    expect(serializeMarkdown('So: $$\nx = 1\n$$')).toBe(
      '<p>So: <math_inline>x = 1</math_inline></p>'
    );
  });

  test('parses an environment without delimiters as a block', () => {
    const tex = '\\begin{align*}\na &= b \\\\\nc &= d\n\\end{align*}';

    expect(serializeMarkdown(`So:\n${tex}\nDone`)).toBe(
      `<p>So:</p><math_block>${tex}</math_block><p>Done</p>`
    );
  });

  test('keeps an environment in a formula that opens at the end of a line of text', () => {
    const tex = '\\begin{cases} a \\end{cases}';

    expect(serializeMarkdown(`So: $$\n${tex}\n$$`)).toBe(
      `<p>So: <math_inline>${tex}</math_inline></p>`
    );
  });

  test('parses a block directly after a list marker', () => {
    expect(serializeMarkdown('- $$x = 1$$')).toBe('<li><math_block>x = 1</math_block></li>');
  });

  test('parses a block in a list item', () => {
    expect(serializeMarkdown('1. Solve\n   $$\n   x\n   =\n   1\n   $$')).toBe(
      '<li 1><p>Solve</p><math_block>x\n=\n1</math_block></li>'
    );
  });

  test('keeps the text after a block that is never closed', () => {
    expect(serializeMarkdown('$$\n\n# Title')).toBe('<p>$$</p><h1>Title</h1>');
  });
});

describe('citations', () => {
  test.each([
    ['Yes [1].', 'Yes <citation 1>.'],
    ['Yes[1][2]', 'Yes<citation 1><citation 2>'],
    ['Yes [1, 2]', 'Yes <citation 1><citation 2>'],
    ['No [0] [3] [1, 3]', 'No [0] [3] [1, 3]'],
    ['`items[1]`', '<code_inline>items[1]</code_inline>'],
    ['[1](https://example.com)', '<a https://example.com>1</a>'],
    ['[Note [1]](https://example.com)', '<a https://example.com>Note [1]</a>'],
  ])('parses %j with two sources', (source, expected) => {
    expect(serializeMarkdown(source, { citationCount: 2 })).toBe(`<p>${expected}</p>`);
  });

  test('ignores a marker in a code block', () => {
    expect(serializeMarkdown('```\n[1]\n```', { citationCount: 1 })).toBe(
      '<code_block>[1]\n</code_block>'
    );
  });
});

describe('links', () => {
  test.each(['https://example.com/a', 'http://example.com', 'mailto:ada@example.com'])(
    'links to %s',
    url => {
      expect(serializeMarkdown(`[label](${url})`)).toBe(`<p><a ${url}>label</a></p>`);
    }
  );

  test.each(['javascript:alert(1)', 'tel:123', 'intent://scan', 'file:///etc', '/relative'])(
    'keeps a link to %s as text',
    url => {
      expect(serializeMarkdown(`[label](${url})`)).toBe(`<p>[label](${url})</p>`);
    }
  );

  test('ends a bare URL at Chinese punctuation', () => {
    expect(serializeMarkdown('见https://example.com/a，谢谢')).toBe(
      '<p>见<a https://example.com/a>https://example.com/a</a>，谢谢</p>'
    );
  });
});

describe('lists', () => {
  test('nests items', () => {
    expect(serializeMarkdown('1. a\n   - b')).toBe('<li 1><p>a</p><li><p>b</p></li></li>');
  });

  test('counts up from a repeated number', () => {
    expect(serializeMarkdown('1. a\n1. b')).toBe('<li 1><p>a</p></li><li 2><p>b</p></li>');
  });

  test('keeps the numbers of a countdown', () => {
    expect(serializeMarkdown('3. a\n2. b')).toBe('<li 3><p>a</p></li><li 2><p>b</p></li>');
  });

  test('reads the state of task items', () => {
    expect(parseMarkdown('- [x] a\n- [ ] b\n- c').blocks).toMatchObject([
      { isChecked: true },
      { isChecked: false },
      { isChecked: null },
    ]);
  });
});

describe('tables', () => {
  test('breaks the line at <br> in a cell', () => {
    expect(serializeMarkdown('| a |\n|---|\n| b<br>c |')).toBe('<table>a\nb\nc</table>');
  });

  test.each([
    ['| `a | b` | c |', '<code_inline>a | b</code_inline>|c'],
    ['| $|x|$ | c |', '<math_inline>|x|</math_inline>|c'],
    ['| \\(|x|\\) | c |', '<math_inline>|x|</math_inline>|c'],
    ['|$5|$6|', '$5|$6'],
  ])('keeps both cells of %j', (row, expected) => {
    expect(serializeMarkdown(`| 1 | 2 |\n|---|---|\n${row}`)).toBe(
      `<table>1|2\n${expected}</table>`
    );
  });

  test('ends at a line without a pipe', () => {
    expect(serializeMarkdown('| a |\n|---|\n| b |\nText')).toBe('<table>a\nb</table><p>Text</p>');
  });

  test('reads the alignment of each column', () => {
    expect(parseMarkdown('| a | b | c |\n|---|:-:|--:|').blocks).toMatchObject([
      { columns: [{ alignment: 'left' }, { alignment: 'center' }, { alignment: 'right' }] },
    ]);
  });

  test('sizes a column for its widest cell', () => {
    expect(parseMarkdown('| a |\n|---|\n| 提前解约 |\n| b |').blocks).toMatchObject([
      { columns: [{ preferredWidthEm: 4 }] },
    ]);
  });

  test('limits the width of a column of long text', () => {
    expect(parseMarkdown(`| ${'word '.repeat(100)} |\n|---|`).blocks).toMatchObject([
      { columns: [{ preferredWidthEm: 17 }] },
    ]);
  });

  test('does not narrow a column below its longest word', () => {
    expect(parseMarkdown('| 0000000000 a |\n|---|').blocks).toMatchObject([
      { columns: [{ minWidthEm: 7 }] },
    ]);
  });
});
