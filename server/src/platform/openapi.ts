import { API_BASE, APP_NAME, errorReply, routes, successStatus, type Route } from '@nahstelle/contract';
import * as z from 'zod';

type Schema = z.core.JSONSchema.BaseSchema;

function toSchema(schema: z.ZodType, io: 'input' | 'output'): Schema {
  const { $schema: _dialect, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

const json = (schema: Schema): object => ({ 'application/json': { schema } });

function parameters(place: 'path' | 'query', schema?: z.ZodType): object[] {
  const { properties = {}, required = [] } = schema ? toSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBody({ body, upload }: Route): object | undefined {
  if (body) return { required: true, content: json(toSchema(body, 'input')) };
  if (!upload) return undefined;
  const { properties, required = [] } = toSchema(upload, 'input');
  const file = { type: 'string', contentMediaType: 'application/octet-stream' };
  const schema = { type: 'object', properties: { ...properties, file }, required: [...required, 'file'] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function operation(operationId: string, route: Route): object {
  const content = route.reply ? json(toSchema(route.reply, 'output')) : route.download && { '*/*': {} };
  return {
    operationId,
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [{}, { session: [] }] : [{ session: [] }],
    parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
    requestBody: requestBody(route),
    responses: {
      [successStatus(route)]: { description: 'Success', content },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** The contract's route table as OpenAPI 3.1. */
export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: `${APP_NAME} API`, version: '1' },
    servers: [{ url: API_BASE }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal or a failure', content: json(toSchema(errorReply, 'output')) } },
    },
  };
}
