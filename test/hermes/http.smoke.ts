import { parseBaseUrlInput } from '../../src/http/input/urlInput';
import { classifyHost, listUrlSecrets } from '../../src/http/url';
import { assertEqual, test } from './harness';

test('normalizes a URL typed in full-width characters', () => {
  assertEqual(
    parseBaseUrlInput('１９２。１６８。１。２０：８０８０／v1／'),
    'http://192.168.1.20:8080/v1'
  );
});

test('classifies an IPv6 host', () => {
  assertEqual(classifyHost('HTTP://[::1]:8080'), 'loopback');
});

test('lists the secrets of a URL', () => {
  assertEqual(listUrlSecrets('https://ada:p%40ss@example.com/v1?key=abc'), ['ada', 'p@ss', 'abc']);
});
