import { fileTypeFromBuffer } from 'file-type';
import type { Sharp } from 'sharp';
import { ApiError } from './errors';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PIXELS = 50_000_000;
const LOGO_SIZE = 256;

export interface FileType {
  mime: string;
  ext: string;
}

/** Judges a file by its bytes. Anything but a PDF or an image that every phone can show is a 415. */
export async function fileType(bytes: Buffer): Promise<FileType> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!type || ![...IMAGE_TYPES, 'application/pdf'].includes(type.mime)) throw new ApiError('unsupported_type');
  return type;
}

/** Writes an image anew, upright and without its metadata, which can tell where a photo was taken. */
async function redraw(bytes: Buffer, change: (image: Sharp) => Sharp): Promise<Buffer> {
  if (!IMAGE_TYPES.includes((await fileType(bytes)).mime)) throw new ApiError('image_required');
  const { default: sharp } = await import('sharp');
  try {
    return await change(sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })).toBuffer();
  } catch {
    throw new ApiError('image_unreadable');
  }
}

export const withoutMetadata = (bytes: Buffer): Promise<Buffer> => redraw(bytes, (image) => image);

export function squareLogo(bytes: Buffer): Promise<Buffer> {
  return redraw(bytes, (image) =>
    image.resize(LOGO_SIZE, LOGO_SIZE, { fit: 'contain', background: 'white' }).flatten({ background: 'white' }).png()
  );
}
