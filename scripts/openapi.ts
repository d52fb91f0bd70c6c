/** Writes docs/openapi.json from the contract. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openApiDocument } from '../server/src/platform/openapi';
import { root } from './shell.js';

writeFileSync(join(root, 'docs/openapi.json'), `${JSON.stringify(openApiDocument(), null, 1)}\n`);
