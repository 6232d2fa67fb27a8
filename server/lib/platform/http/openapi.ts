import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';

import { name, version } from '@/package.json';
import { type Endpoint, pathParameters } from '@/types/endpoint';
import { errorReplySchema } from '@/types/errors/schemas';

const jsonSchemaOf = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });

function describe({ method, path, summary, access, input, reply, status }: Endpoint): FastifySchema {
  const { properties = {}, required = [] } = jsonSchemaOf(input, 'input');
  const inPath = pathParameters(path);
  const fieldsWhere = (wanted: (field: string) => boolean) => ({
    type: 'object',
    properties: Object.fromEntries(Object.entries(properties).filter(([field]) => wanted(field))),
    required: required.filter(wanted),
  });
  const sent = fieldsWhere((field) => !inPath.includes(field));
  return {
    summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    params: fieldsWhere((field) => inPath.includes(field)),
    ...(Object.keys(sent.properties).length > 0 && { [method === 'GET' ? 'querystring' : 'body']: sent }),
    response: {
      [status ?? 200]: jsonSchemaOf(reply, 'output'),
      '4xx': jsonSchemaOf(errorReplySchema, 'output'),
    },
  };
}

/** Serves /openapi.json, made from the endpoints that are mounted after this. */
export async function documentApi(api: FastifyInstance) {
  await api.register(swagger, {
    openapi: {
      info: { title: name, version },
      servers: [{ url: api.prefix }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => ({
      url,
      schema: route.config?.endpoint ? describe(route.config.endpoint) : { hide: true },
    }),
  });
  api.get('/openapi.json', async () => api.swagger());
}
