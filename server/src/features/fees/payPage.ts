import { Language, rupees } from '@online-classes/contract';
import { escape } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { newContext, type Runtime } from '../../core/context';
import { plainPage } from '../../core/http/plainPage';
import type { PaymentGateway } from '../../core/payments';
import { newToken } from '../../core/sessions';
import { requireInstituteDetails } from '../institute/details';
import { findLinkedInvoice } from './links';
import { type PayPageStrings, payPageStrings } from './strings';

/** The page never decides that a payment worked. It waits until the server has heard, and then loads again. */
const script = ({ open }: PaymentGateway['checkout'], t: PayPageStrings) => /* js */ `
  const [button, message, payee] = ['button', '[role=status]', 'h1'].map((selector) => document.querySelector(selector));
  async function call(method, path = '') {
    const response = await fetch(location.pathname.replace('/pay/', '/api/payment-links/') + path, { method });
    if (response.status === 403 || response.status === 409) location.reload();
    if (!response.ok) throw new Error();
    return response.json();
  }
  async function waitForServer() {
    const { status } = await call('GET').catch(() => ({ status: 'processing' }));
    if (status === 'processing' || status === 'failed') setTimeout(waitForServer, 1500);
    else location.reload();
  }
  button.onclick = async () => {
    button.disabled = true;
    try {
      if (await (${open})(await call('POST', '/order'), payee.textContent)) {
        message.textContent = ${JSON.stringify(t.confirming)};
        return waitForServer();
      }
      await call('DELETE', '/order');
      location.reload();
    } catch {
      call('DELETE', '/order').catch(() => {});
      message.textContent = ${JSON.stringify(t.notStarted)};
      button.disabled = false;
    }
  };`;

const page = (nonce: string, language: Language, content: string) =>
  plainPage(
    { language, title: payPageStrings[language].title, width: 380 },
    content.replaceAll('<script', `<script nonce="${nonce}"`),
  );

/** The one page that loads the gateway's code. The app and a parent's link both open it, and it needs no sign-in. */
export function servePayPage(http: FastifyInstance, runtime: Runtime) {
  http.get<{ Params: { token: string }; Querystring: { lang?: unknown } }>(
    '/pay/:token',
    async (request, reply) => {
      const language = Language.parse(request.query.lang);
      const t = payPageStrings[language];
      const ctx = newContext(runtime);
      const checkout = ctx.services.payments?.gateway.checkout;
      const nonce = newToken();
      const gateway = checkout?.origins.join(' ') ?? '';
      reply.type('text/html').headers({
        'cache-control': 'no-store',
        'referrer-policy': 'strict-origin',
        'x-robots-tag': 'noindex',
        'content-security-policy': `default-src 'self' ${gateway}; script-src 'nonce-${nonce}' ${gateway}; style-src 'unsafe-inline' ${gateway}; img-src 'self' data: ${gateway}; base-uri 'none'; frame-ancestors 'none'`,
      });

      const invoice = await findLinkedInvoice(ctx, request.params.token);
      if (!invoice)
        return reply
          .status(410)
          .send(page(nonce, language, `<h1>${t.expired}</h1><p>${t.expiredDetail}</p>`));

      const { name } = await requireInstituteDetails(ctx.db);
      const owed = invoice.balanceMinor > 0;
      const way = checkout
        ? `<button>${t.pay(rupees(invoice.balanceMinor))}</button><script src="${checkout.scriptUrl}"></script><script type="module">${script(checkout, t)}</script>`
        : `<p>${t.payAtOffice}</p>`;
      return page(
        nonce,
        language,
        `<h1>${escape(name)}</h1><p>${escape(invoice.student.name)}<br>${escape(invoice.title)}</p>
      ${owed ? `<p><strong>${rupees(invoice.balanceMinor)}</strong></p>` : ''}
      <p role="status">${t.statuses[invoice.status]}</p>${owed ? way : ''}
      <a href="/invoices/${invoice.id}">${t.openApp}</a>`,
      );
    },
  );
}
