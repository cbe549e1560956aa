import { maskSecret } from './maskSecret';

test('shows only the last 4 characters of a key', () => {
  expect(maskSecret('sk-0123456789x7Qk')).toBe('••••••••••••••••x7Qk');
});

test('shows no character of a short secret', () => {
  expect(maskSecret('hunter2')).toBe('••••••••••••••••');
});
