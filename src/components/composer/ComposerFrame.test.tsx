import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../../test/support/renderComponent';
import { ComposerFrame } from './ComposerFrame';

function TestComposer({ startsRunning }: { startsRunning: boolean }) {
  const [isRunning, setIsRunning] = useState(startsRunning);
  return (
    <ComposerFrame
      label="Message"
      text="hello"
      onChangeText={jest.fn()}
      canSend
      onSend={() => setIsRunning(true)}
      isRunning={isRunning}
      onStop={() => setIsRunning(false)}
    />
  );
}

test.each([
  ['Send', 'Stop'],
  ['Stop', 'Send'],
])('a double tap on %s cannot press %s', (pressedName, nextName) => {
  renderComponent(<TestComposer startsRunning={pressedName === 'Stop'} />);

  fireEvent.press(screen.getByLabelText(pressedName));

  expect(screen.getByLabelText(nextName)).toBeDisabled();
});
