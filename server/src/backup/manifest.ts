import { id } from '@nahstelle/contract';
import * as z from 'zod';
import { fromNewerRelease, requireKnownSchema } from '../platform/migrate';
import { damaged, type Entry } from './archive';

/** The archive's layout: `manifest.json`, then `tables/<name>/<part>.json` as arrays of rows, then `files/<id>`. */
export const FORMAT = 1;
const PATH = 'manifest.json';

const manifest = z.object({
  format: z.int(),
  /** The number of migrations that the database had had. */
  schema: z.int().min(1),
  createdAt: z.iso.datetime(),
  rows: z.record(z.string(), z.int()),
  files: z.array(id),
});
export type Manifest = z.infer<typeof manifest>;

export const manifestEntry = (content: Manifest): Entry => ({
  path: PATH,
  bytes: Buffer.from(JSON.stringify(content)),
});

/** Reads a backup's first entry, and refuses what this release cannot restore. */
export function readManifest(file: string, first: Entry): Manifest {
  function read<S extends z.ZodType>(schema: S): z.output<S> {
    try {
      return schema.parse(first.path === PATH && JSON.parse(first.bytes.toString()));
    } catch {
      throw damaged(file, `no valid ${PATH}`);
    }
  }
  const { format } = read(manifest.pick({ format: true }));
  if (format > FORMAT) throw fromNewerRelease('backup format', format, FORMAT);
  const content = read(manifest);
  requireKnownSchema(content.schema);
  return content;
}
