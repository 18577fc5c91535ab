import { Language, LANGUAGES, PRIVACY_PAGE_PATH } from '@online-classes/contract';
import { compact, escape } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Runtime } from '../../core/context';
import { plainPage } from '../../core/http/plainPage';
import { instituteDetails } from '../institute/details';
import { privacyPageStrings } from './strings';

const section = ([heading = '', ...paragraphs]: string[]) =>
  `<h2>${heading}</h2>${paragraphs.map((text) => `<p>${escape(text)}</p>`).join('')}`;

const otherLanguages = (shown: Language) =>
  Object.entries(LANGUAGES)
    .map(([code, name]) => (code === shown ? '' : `<a href="?lang=${code}" lang="${code}">${name}</a>`))
    .join('');

/** Plain HTML with no script, since the app stores and Google's consent screen link to it. */
export function servePrivacyPage(http: FastifyInstance, { services }: Runtime) {
  http.get<{ Querystring: { lang?: unknown } }>(PRIVACY_PAGE_PATH, async ({ query }, reply) => {
    const language = Language.parse(query.lang);
    const t = privacyPageStrings[language];
    const details = await instituteDetails(services.database.db);
    const { heading, google, push, gateway, bucket, monitor } = t.others;
    const sections = [
      t.held,
      t.seenBy,
      compact([
        heading,
        google,
        push,
        services.payments && gateway,
        services.files.origin && bucket,
        services.monitor && monitor,
      ]),
      t.onDevice,
      t.copy,
      t.deletion,
      [
        t.contact,
        details ? compact([details.name, details.address, details.contact]).join(', ') : t.askAtOffice,
      ],
    ];
    const content = `<h1>${t.title}</h1><p>${escape(t.lead(details?.name ?? t.yourInstitute))}</p>${otherLanguages(language)}
      ${sections.map(section).join('')}<a href="/profile">${t.openApp}</a>`;
    return reply.type('text/html').send(plainPage({ language, title: t.title, width: 640 }, content));
  });
}
