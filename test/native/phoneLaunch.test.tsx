import { launchPhoneApp } from './launchPhoneApp';

import { screen } from '@testing-library/react-native';

test('launch evaluates none of the PDF, math or highlighting code', async () => {
  launchPhoneApp();

  await screen.findByText('Add a provider to start');

  const loadedPaths = Object.keys(require.cache);
  expect(loadedPaths).toContain(require.resolve('../../src/App'));
  expect(loadedPaths.filter(path => /unpdf|cmaps\.json|mathjax-full|refractor/.test(path))).toEqual(
    []
  );
});
