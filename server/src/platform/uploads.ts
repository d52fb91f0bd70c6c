import { unescape } from 'node:querystring';
import { filledText, limits } from '@nahstelle/contract';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError, invalid, parseInput } from './errors';
import type { UploadedFile } from './handlers';

export const uploadLimits = { fileSize: limits.documentBytes, files: 1, fields: 5, fieldSize: 200 };
/** Room for the multipart headers and fields. */
const ENVELOPE_BYTES = 16 * 1024;

const named = z.object({ file: filledText(255) });

async function readParts(request: FastifyRequest): Promise<{ fields: object; file?: UploadedFile }> {
  const fields = new Map<string, unknown>();
  let file: UploadedFile | undefined;
  try {
    for await (const part of request.parts()) {
      // Browsers percent-encode quotes in a file's name, and React Native all that is not ASCII.
      if (part.type === 'file') file = { name: unescape(part.filename ?? ''), bytes: await part.toBuffer() };
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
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
