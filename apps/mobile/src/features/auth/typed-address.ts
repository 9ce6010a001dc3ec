import { z } from 'zod';

// 10.0.2.2 is how an Android emulator reaches the computer that it runs on.
const LOCAL = /^http:\/\/(localhost|127\.0\.0\.1|10\.0\.2\.2)(:\d+)?$/;

export const serverAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((text) => (text.includes('://') ? text : `https://${text}`).replace(/(\/app)?\/?$/, ''))
  .regex(/^https?:\/\/[a-z0-9.-]{1,253}(:\d{1,5})?$/, 'Enter an address such as organizer.example.com.')
  .refine(
    (url) => url.startsWith('https:') || LOCAL.test(url),
    'Use https. Plain http would show your password to the network.',
  );
