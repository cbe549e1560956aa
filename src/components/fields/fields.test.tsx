import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../../test/support/renderComponent';
import type { NumberFieldProps } from './NumberField';
import { SliderField } from './SliderField';
import { TextField } from './TextField';

function TemperatureField(props: Partial<NumberFieldProps>) {
  const [value, setValue] = useState<number | null>(0.3);
  return (
    <SliderField
      label="Temperature"
      value={value}
      onChange={setValue}
      min={0}
      max={2}
      step={0.1}
      fractionDigits={1}
      {...props}
    />
  );
}

function renderTemperatureField(props: Partial<NumberFieldProps> = {}) {
  const onCommit = jest.fn();
  const { user } = renderComponent(<TemperatureField onCommit={onCommit} {...props} />);
  return { user, onCommit, input: screen.getByLabelText('Temperature') };
}

describe('SliderField', () => {
  test('commits a typed value once, when the edit ends', async () => {
    const { user, input, onCommit } = renderTemperatureField();

    await user.clear(input);
    await user.type(input, '1,25');

    expect(onCommit.mock.calls).toEqual([[1.25]]);
  });

  test('offers a keyboard with a minus sign when min is negative', () => {
    const { input } = renderTemperatureField({ min: -2 });

    expect(input).toHaveProp('keyboardType', 'numbers-and-punctuation');
  });

  test('commits a typed value when it unmounts without a blur', () => {
    const { input, onCommit } = renderTemperatureField();
    fireEvent.changeText(input, '1.5');

    screen.unmount();

    expect(onCommit.mock.calls).toEqual([[1.5]]);
  });

  test('keeps an out-of-range value beside its error and does not commit it', async () => {
    const { user, input, onCommit } = renderTemperatureField();

    await user.paste(input, '2.5');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 2.');
    expect(input).toHaveDisplayValue('2.5');
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('commits null when an optional value is cleared', async () => {
    const { user, input, onCommit } = renderTemperatureField({ optional: true });

    await user.clear(input);

    expect(onCommit.mock.calls).toEqual([[null]]);
  });

  test('replaces invalid text when the default is restored', async () => {
    const { user, input } = renderTemperatureField({ defaultValue: 1 });
    await user.paste(input, 'abc');

    await user.press(screen.getByRole('button', { name: 'Temperature: restore default 1.0' }));

    expect(input).toHaveDisplayValue('1.0');
  });

  test('rounds the 32-bit float that the slider reports', () => {
    const { input } = renderTemperatureField();

    fireEvent(screen.getByLabelText('Temperature slider'), 'valueChange', Math.fround(0.7));

    expect(input).toHaveDisplayValue('0.7');
  });
});

describe('TextField', () => {
  test('keeps a secret in secure entry until it is revealed', async () => {
    const { user } = renderComponent(
      <TextField label="API key" value="sk-0123456789" secret="key" />
    );
    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);

    await user.press(screen.getByRole('button', { name: 'Show API key' }));

    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', false);
  });
});
