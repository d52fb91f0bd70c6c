import * as contract from '@nahstelle/contract';
import { API_BASE, APP_NAME, routes, successStatus, type Route } from '@nahstelle/contract';
import * as z from 'zod';

type Schema = z.core.JSONSchema.BaseSchema;

/** What several replies share is described once, under these names. */
const records = {
  Account: contract.account,
  Application: contract.application,
  Company: contract.company,
  CompanyRef: contract.companyRef,
  Conversation: contract.conversation,
  Document: contract.documentRecord,
  Error: contract.errorReply,
  Geo: contract.geo,
  Inquiry: contract.inquiry,
  Interview: contract.interview,
  LanguageSkill: contract.languageSkill,
  Message: contract.message,
  Notice: contract.notice,
  Posting: contract.posting,
  Profile: contract.profile,
  Session: contract.session,
  SharedProfile: contract.sharedProfile,
  Task: contract.task,
  Team: contract.team,
  User: contract.user,
};

const pointer = (name: string): string => `#/components/schemas/${name}`;

/** The records, and each other reply under its route's name. */
function nameReplies(): z.core.$ZodRegistry<{ id: string }> {
  const names = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(records)) names.add(schema, { id });
  for (const [name, { reply }] of Object.entries<Route>(routes))
    if (reply && !names.has(reply)) names.add(reply, { id: `${name}Reply` });
  return names;
}

const embedded = ({ $schema: _dialect, $id: _address, ...schema }: Schema): Schema => schema;
const toSchema = (input: z.ZodType): Schema => embedded(z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }));

const json = (schema: Schema): object => ({ 'application/json': { schema } });

function parameters(place: 'path' | 'query', schema?: z.ZodType): object[] {
  const { properties = {}, required = [] } = schema ? toSchema(schema) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBody({ body, upload }: Route): object | undefined {
  if (body) return { required: true, content: json(toSchema(body)) };
  if (!upload) return undefined;
  const { properties, required = [] } = toSchema(upload);
  const file = { type: 'string', contentMediaType: 'application/octet-stream' };
  const schema = { type: 'object', properties: { ...properties, file }, required: [...required, 'file'] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function operation(operationId: string, route: Route, replyName?: string): object {
  const content = replyName ? json({ $ref: pointer(replyName) }) : route.download && { '*/*': {} };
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
  const names = nameReplies();
  const { schemas } = z.toJSONSchema(names, { uri: pointer });
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const methods = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    methods[route.method.toLowerCase()] = operation(name, route, route.reply && names.get(route.reply)?.id);
  }
  return {
    openapi: '3.1.0',
    info: { title: `${APP_NAME} API`, version: '1' },
    servers: [{ url: API_BASE }],
    paths,
    components: {
      schemas: Object.fromEntries(Object.entries(schemas).map(([name, schema]) => [name, embedded(schema)])),
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal or a failure', content: json({ $ref: pointer('Error') }) } },
    },
  };
}
