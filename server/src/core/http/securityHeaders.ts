import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

const GOOGLE_SIGN_IN = 'https://accounts.google.com/gsi/';
const SELF = "'self'";
const NONE = "'none'";

function contentPolicy({ files }: Services, publicOrigin?: string) {
  const directives = {
    'default-src': [NONE],
    // pdf.js decodes scanned books in WebAssembly.
    'script-src': [SELF, "'wasm-unsafe-eval'", `${GOOGLE_SIGN_IN}client`],
    // react-native-web and Google's button both write their styles into the page.
    'style-src': [SELF, "'unsafe-inline'", `${GOOGLE_SIGN_IN}style`],
    'img-src': [SELF, 'blob:', 'data:', files.origin],
    'media-src': [SELF, 'blob:', files.origin],
    'font-src': [SELF, 'data:'],
    'connect-src': [
      ...[SELF, 'blob:', 'data:', GOOGLE_SIGN_IN, files.origin],
      // Safari before 15.4 does not count our own sockets as 'self'.
      publicOrigin?.replace(/^http/, 'ws'),
    ],
    'frame-src': [GOOGLE_SIGN_IN],
    'worker-src': [SELF],
    'manifest-src': [SELF],
    'base-uri': [NONE],
    'form-action': [NONE],
    'frame-ancestors': [NONE],
  };
  return Object.entries(directives)
    .map(([name, sources]) => [name, ...sources].filter(Boolean).join(' '))
    .join('; ');
}

/** A route that needs another policy, such as the pay page, sets its own over these. */
export function sendSecurityHeaders(http: FastifyInstance, services: Services, publicOrigin?: string) {
  // Kept short, since every saved answer's reply carries them.
  const forData = { 'x-content-type-options': 'nosniff', 'content-security-policy': "default-src 'none'" };
  const forPages = {
    ...forData,
    'content-security-policy': contentPolicy(services, publicOrigin),
    // Anything stricter blanks Google's sign-in window, and its button needs to see our origin.
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    'referrer-policy': 'strict-origin',
    'permissions-policy': 'camera=(self), microphone=(self), geolocation=()',
    ...(publicOrigin?.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
  http.addHook('onRequest', (request, reply, done) => {
    reply.headers(request.url.startsWith('/api/') ? forData : forPages);
    done();
  });
}
