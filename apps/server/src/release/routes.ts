import { HOUR } from '@organizer/core/dates/instant';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getOwner } from '../account/owners';
import { findContact } from '../contacts/contacts';
import { sendDocument } from '../documents/download';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { notFound } from '../platform/http/errors';
import { readToken } from '../platform/keys/codes';
import { linkedPage, sendPage, servePages } from '../platform/pages/page';
import { spend, type Throttle } from '../platform/throttle';
import { closedPage, codePage, codeSentPage, expiredPage } from './code-pages';
import { findGrant, type Grant, isOpen, isRenewable, releasedBy, renewCode, tryCode } from './grants';
import { packageFor } from './package';
import { packagePage } from './package-page';

const COOKIE = 'organizer_release';
const newCodes: Throttle = { name: 'release codes', max: 3, window: HOUR };
const problems = {
  wrong: 'That code doesn’t match the one in our latest e-mail.',
  spent: 'That code was tried too often, and no longer works.',
};

type Visit = FastifyRequest & { params: { token: string } };

export async function releaseRoutes(app: App, ctx: Context): Promise<void> {
  await servePages(app, ctx);

  const pathOf = ({ params }: Visit) => `/release/${params.token}`;
  const grantOf = ({ params }: Visit) =>
    findGrant(ctx, readToken(ctx.keys, 'release', params.token)[0] ?? '');
  const passText = (grant: Grant) => `${grant.id} ${grant.code_digest}`;

  /** Checked on every page and download, so that revoking works at once. */
  async function openedPackage(visit: Visit, grant: Grant | undefined) {
    if (
      !grant ||
      !isOpen(ctx, grant) ||
      !ctx.keys.matches('release-pass', passText(grant), visit.cookies[COOKIE] ?? '')
    )
      return null;
    const contact = await findContact(ctx, ctx.db, grant.contact_id);
    return (
      contact && { grant, contact, contents: await packageFor(ctx, contact, await releasedBy(ctx, grant)) }
    );
  }

  async function askForCode(
    visit: Visit,
    reply: FastifyReply,
    grant: Grant | undefined,
    status: number,
    attempt = {},
  ) {
    const renewable = Boolean(grant && (await isRenewable(ctx, ctx.db, grant)));
    const path = pathOf(visit);
    if (!grant || !isOpen(ctx, grant))
      return sendPage(reply, renewable ? expiredPage(path) : closedPage, 410);
    return sendPage(
      reply,
      codePage({ path, openUntil: grant.expires_at ?? 0, renewable, ...attempt }),
      status,
    );
  }

  app.get('/release/:token', linkedPage, async (visit, reply) => {
    const grant = await grantOf(visit);
    const opened = await openedPackage(visit, grant);
    if (!opened) return askForCode(visit, reply, grant, 200);
    const { name: ownerName } = await getOwner(ctx, ctx.db, opened.contact.ownerId);
    const about = {
      path: pathOf(visit),
      ownerName,
      contactName: opened.contact.name,
      openUntil: opened.grant.expires_at ?? 0,
    };
    return sendPage(reply, packagePage(opened.contents, about));
  });

  const body = z.object({ code: z.string().max(100, 'Enter the 8 digits from the e-mail.').default('') });
  app.post(
    '/release/:token',
    { ...linkedPage, schema: { ...linkedPage.schema, body } },
    async (visit, reply) => {
      const [grant, typed] = [await grantOf(visit), visit.body.code];
      if (!grant || !isOpen(ctx, grant)) return askForCode(visit, reply, grant, 410);
      const result = await tryCode(ctx, grant, typed.replace(/[\s-]/g, ''));
      if (result !== 'right')
        return askForCode(visit, reply, grant, 403, { typed, problem: problems[result] });
      const secure = ctx.config.PUBLIC_URL.startsWith('https:');
      return reply
        .setCookie(COOKIE, ctx.keys.digest('release-pass', passText(grant)), {
          path: pathOf(visit),
          httpOnly: true,
          sameSite: 'lax',
          secure,
        })
        .redirect(pathOf(visit), 303);
    },
  );

  app.post('/release/:token/new-code', linkedPage, async (visit, reply) => {
    const grant = await grantOf(visit);
    if (grant) await spend(ctx, newCodes, grant.id);
    return grant && (await renewCode(ctx, grant))
      ? sendPage(reply, codeSentPage(pathOf(visit)))
      : sendPage(reply, closedPage, 410);
  });

  const params = linkedPage.schema.params.extend({ id: z.string() });
  app.get('/release/:token/documents/:id', { ...linkedPage, schema: { params } }, async (visit, reply) => {
    const grant = await grantOf(visit);
    const opened = await openedPackage(visit, grant);
    if (!opened) return askForCode(visit, reply, grant, 403);
    const document = opened.contents.documents.find(({ id }) => id === visit.params.id);
    if (!document) throw notFound('document');
    return sendDocument(ctx, reply, opened.contact.ownerId, document);
  });
}
