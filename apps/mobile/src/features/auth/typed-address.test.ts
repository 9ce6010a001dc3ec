import { serverAddressSchema } from './typed-address';

test.each([
  ['Organizer.Example.com', 'https://organizer.example.com'],
  ['https://example.com:8443/app/', 'https://example.com:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://example.com', undefined],
  ['http://localhost.example.com', undefined],
  ['https://name@example.com', undefined],
])('the server address %s is %s', (typed, url) => {
  expect(serverAddressSchema.safeParse(typed).data).toBe(url);
});
