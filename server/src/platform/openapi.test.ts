import { readFileSync } from 'node:fs';
import { routes } from '@nahstelle/contract';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { openApiDocument } from './openapi';

const text = JSON.stringify(openApiDocument());
const document = JSON.parse(text);

test('the document is valid OpenAPI, with every route', async () => {
  expect(await new Validator().validate(JSON.parse(text))).toEqual({ valid: true });
  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(routes).sort());
});

test('docs/openapi.json is current', () => {
  const committed = JSON.stringify(JSON.parse(readFileSync('docs/openapi.json', 'utf8')));
  expect(committed === text, 'run: npm run openapi').toBe(true);
});

test('no reply lets through a field that it does not name', () => {
  const open = [];
  JSON.stringify(document.components.schemas, (name, schema) => {
    const isAnything = JSON.stringify(schema) === '{}';
    if (isAnything || (schema?.properties && schema.additionalProperties !== false)) open.push(name);
    return schema;
  });
  expect(open).toEqual([]);
});
