import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

const WORTH_COMPRESSING = 16 * 1024;
const compress = promisify(gzip);

/** Sends JSON that is already text, past the serializer. The result stands in for the route's declared answer. */
export async function sendJsonText(reply: FastifyReply, json: string): Promise<never> {
  reply.type('application/json; charset=utf-8');
  if (json.length < WORTH_COMPRESSING || !reply.request.headers['accept-encoding']?.includes('gzip'))
    return json as never;
  reply.header('content-encoding', 'gzip');
  return (await compress(json, { level: 1 })) as never;
}
