import { validateApiUrl } from '@/lib/api/apiUrl';

test('a release build refuses plain HTTP', () => {
  expect(() => validateApiUrl('http://api.example', false)).toThrow('must use HTTPS');
});

test('a development build accepts plain HTTP', () => {
  expect(validateApiUrl('http://laptop.local:8000/', true)).toBe('http://laptop.local:8000');
});

test('a missing address is named', () => {
  expect(() => validateApiUrl(undefined, true)).toThrow('EXPO_PUBLIC_API_URL is not set');
});
