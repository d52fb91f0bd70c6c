import { unescape } from 'node:querystring';
import { buffer } from 'node:stream/consumers';
import type { MultipartFile } from '@fastify/multipart';
import { filledText, limits } from '@nahstelle/contract';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError, invalid, parseInput } from './errors';
import type { UploadedFile } from './handlers';

export const uploadLimits = { fileSize: limits.documentBytes, files: 1, fields: 5, fieldSize: 200 };
/** Room for the multipart headers and fields. */
const ENVELOPE_BYTES = 16 * 1024;

const named = z.object({ file: filledText(255) });

/** Browsers percent-encode quotes in a file's name, and React Native all that is not ASCII. */
const nameOf = ({ filename = '' }: MultipartFile): string =>
  filename.replace(/(%[\da-f]{2})+/gi, (run) => unescape(run));

/** Stops at the limit: by itself, the parser would read an upload of no declared length to its end. */
function readBytes({ file }: MultipartFile): Promise<Buffer> {
  const refuse = (): unknown => file.destroy(Object.assign(new Error(), { statusCode: 413 }));
  if (file.truncated) refuse();
  return buffer(file.once('limit', refuse));
}

async function readParts(request: FastifyRequest): Promise<{ fields: object; file?: UploadedFile }> {
  const fields = new Map<string, unknown>();
  let file: UploadedFile | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') file = { name: nameOf(part), bytes: await readBytes(part) };
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    // The rest is dropped as it comes, since many clients read no reply until they have sent everything.
    request.raw.unpipe().resume();
    throw new ApiError((error as { statusCode?: number }).statusCode === 413 ? 'too_large' : 'invalid_input');
  }
  return { fields: Object.fromEntries(fields), file };
}

/** Reads a multipart request with one file. */
export async function readUpload(
  request: FastifyRequest,
  schema: z.ZodType
): Promise<{ fields: unknown; file: UploadedFile }> {
  if (!request.isMultipart()) throw new ApiError('unsupported_type');
  if (Number(request.headers['content-length']) > limits.documentBytes + ENVELOPE_BYTES)
    throw new ApiError('too_large');
  const { fields, file } = await readParts(request);
  if (!file) throw invalid('file', 'required');
  return { fields: parseInput(schema, fields), file: { ...file, name: parseInput(named, { file: file.name }).file } };
}
