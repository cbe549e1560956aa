import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Image, Linking } from 'react-native';

import { ComponentProviders } from '../../../test/support/renderComponent';
import { getNodeText } from '../../markdown/nodes';
import { CodeBlock } from './CodeBlock';
import { Markdown } from './Markdown';
import { astRenderer } from './renderer';

function renderWithProviders(element: ReactElement) {
  render(element, { wrapper: ComponentProviders });
}

/** Returns the text nodes that are rendered again when `delta` is appended to `text`. */
function listRerenderedTexts(text: string, delta: string): string[] {
  renderWithProviders(<Markdown text={text.slice(0, -1)} isStreaming />);
  screen.rerender(<Markdown text={text} isStreaming />);
  const renderSpy = jest.spyOn(astRenderer, 'renderNode');
  screen.rerender(<Markdown text={text + delta} isStreaming />);
  const renderedNodes = renderSpy.mock.calls.map(([node]) => node);
  renderSpy.mockRestore();
  return renderedNodes.filter(node => node.type === 'text').map(getNodeText);
}

describe('a delta', () => {
  test('re-renders only the last of 100 paragraphs', () => {
    const text = `${'Finished.\n\n'.repeat(99)}Unfin`;

    expect(listRerenderedTexts(text, 'ished')).toEqual(['Unfinished']);
  });

  test('re-renders only the last three of 100 list items', () => {
    const text = `${'- Finished\n'.repeat(97)}- a\n- b\n- c`;

    expect(listRerenderedTexts(text, 'd')).toEqual(['a', 'b', 'cd']);
  });

  test('re-renders only the last of 100 table rows', () => {
    const text = `| Header |\n|---|\n${'| Finished |\n'.repeat(99)}| a`;

    expect(listRerenderedTexts(text, 'b')).toEqual(['ab']);
  });

  test('does not remount the unfinished block', () => {
    renderWithProviders(<Markdown text="# Tit" isStreaming />);
    const heading = screen.getByRole('heading');

    screen.rerender(<Markdown text={'# Title\n\nText'} />);

    expect(screen.getByRole('heading', { name: 'Title' })).toBe(heading);
  });
});

describe('links', () => {
  const openUrl = jest.mocked(Linking.openURL);

  beforeEach(() => {
    openUrl.mockReset().mockResolvedValue(undefined);
  });

  function pressLink() {
    renderWithProviders(<Markdown text="[your bank](https://other.example/login)" />);
    fireEvent.press(screen.getByRole('link', { name: 'your bank' }));
  }

  test('shows the destination before opening a link', async () => {
    pressLink();

    expect(await screen.findByText('https://other.example/login')).toBeOnTheScreen();
    expect(openUrl).not.toHaveBeenCalled();
  });

  test('opens a link once the user confirms', async () => {
    pressLink();

    fireEvent.press(await screen.findByRole('button', { name: 'Open' }));

    expect(openUrl.mock.calls).toEqual([['https://other.example/login']]);
  });

  test('reports a link that no app can open', async () => {
    openUrl.mockRejectedValue(new Error('Unable to open URL'));
    pressLink();

    fireEvent.press(await screen.findByRole('button', { name: 'Open' }));

    expect(await screen.findByText('No app on this phone can open this link')).toBeOnTheScreen();
  });

  test('shows an image as a link without loading it', () => {
    renderWithProviders(<Markdown text="![Chart](https://other.example/a.png?secret)" />);

    expect(screen.getByRole('link', { name: 'Chart' })).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });
});

describe('code', () => {
  test('highlights code once the highlighter has loaded', async () => {
    renderWithProviders(<Markdown text={'```python\nreturn total\n```'} />);

    expect(await screen.findByText('return')).toHaveStyle({ color: '#C4A7FA' });
  });

  test('copies the code without its fence', async () => {
    const onCopyCode = jest.fn();
    renderWithProviders(<Markdown text={'```sh\nls\n  pwd\n```'} onCopyCode={onCopyCode} />);

    fireEvent.press(await screen.findByRole('button', { name: 'Copy code' }));

    expect(onCopyCode.mock.calls).toEqual([['ls\n  pwd']]);
    expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
  });

  test('omits the language of a block without a header', async () => {
    renderWithProviders(<CodeBlock code='{"a": 1}' language="json" hasHeader={false} />);

    await screen.findByText('"a"');

    expect(screen.queryByText('json')).toBeNull();
  });
});

describe('math', () => {
  test.each(['面积$r^2$（半径）', '$$r^2$$', '```math\nr^2\n```'])('typesets %j', async text => {
    renderWithProviders(<Markdown text={text} />);

    expect(await screen.findByRole('img', { name: 'r^2' })).toBeOnTheScreen();
  });

  test.each(['So $\\frac{1}{$.', '$$\\frac{1}{$$'])(
    'shows the source of invalid %j',
    async text => {
      renderWithProviders(<Markdown text={text} />);

      expect(await screen.findByText('\\frac{1}{')).toBeOnTheScreen();
    }
  );
});

test('reports the number of a pressed citation marker', () => {
  const onCitationPress = jest.fn();
  renderWithProviders(
    <Markdown text="Yes [1, 2]" citationCount={2} onCitationPress={onCitationPress} />
  );

  fireEvent.press(screen.getByRole('button', { name: 'Source 2' }));

  expect(onCitationPress.mock.calls).toEqual([[2]]);
});

test.each([
  ['on both sides', 'Yes [2]', { left: 11.5, right: 11.5 }],
  ['away from a preceding marker', 'Yes [1] [2]', { left: 0, right: 23 }],
])('extends the touch target of a citation marker %s', (_name, text, horizontalSlop) => {
  renderWithProviders(<Markdown text={text} citationCount={2} />);

  expect(screen.getByRole('button', { name: 'Source 2' })).toHaveProp('hitSlop', {
    top: 13,
    bottom: 13,
    ...horizontalSlop,
  });
});

test('adds markers to finished blocks when the sources arrive after the text', () => {
  const text = 'Yes [1]\n\nMore';
  renderWithProviders(<Markdown text={text} isStreaming />);

  screen.rerender(<Markdown text={text} isStreaming citationCount={1} />);

  expect(screen.getByRole('button', { name: 'Source 1' })).toBeOnTheScreen();
});

test('names the state of a task', () => {
  renderWithProviders(<Markdown text="- [x] Pack" />);

  expect(screen.getByRole('img', { name: 'Done' })).toBeOnTheScreen();
});
