import type { Config } from '../../config';
import type { App } from './app-type';

const CONTENT_POLICY = [
  "default-src 'self'",
  // The app's SQLite is WebAssembly, and React Native for Web writes its styles at run time.
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
];

/** Everything is private unless its route says otherwise. */
export function sendSecurityHeaders(app: App, config: Config): void {
  const headers = {
    'cache-control': 'no-store',
    'content-security-policy': CONTENT_POLICY.join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex',
    ...(config.isHttps && { 'strict-transport-security': 'max-age=31536000' }),
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
