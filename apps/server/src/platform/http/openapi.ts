import swagger from '@fastify/swagger';
import { problemSchema } from '@organizer/core/api/problem';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../../../package.json';
import type { App } from './app-type';

/** Describes every route that has a summary, from the schemas that validate it. */
export async function serveOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Personal Asset Organizer', version },
      components: {
        securitySchemes: {
          owner: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          admin: { type: 'http', scheme: 'bearer', description: 'The ADMIN_TOKEN setting' },
        },
      },
    },
    transform(document) {
      const { schema, route } = document;
      const access = route.config?.access ?? 'owner';
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          hide: !schema?.summary,
          security: access === 'public' ? [] : [{ [access]: [] }],
          response: { ...(schema?.response as object), default: problemSchema },
        },
      });
    },
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
