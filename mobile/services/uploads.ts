import { limits, type Call, type Reply } from '@nahstelle/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { call } from './api';
import { knownError } from './errors';
import { appendFile, type LocalFile } from './files';

/** Null when the user cancels. */
export async function pickPdf(): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > limits.documentBytes) throw knownError('too_large');
  return { uri: asset.uri, name: asset.name, type: 'application/pdf' };
}

const imageUses = {
  /** An A4 page stays legible at this size. */
  document: { longestSide: 2400, format: SaveFormat.JPEG, extension: 'jpg' },
  logo: { longestSide: 512, format: SaveFormat.PNG, extension: 'png' },
};

/** Re-encodes whatever the camera made, HEIC included, and shrinks it. Null when the user cancels. */
export async function pickImage(use: keyof typeof imageUses): Promise<LocalFile | null> {
  const { longestSide, format, extension } = imageUses[use];
  try {
    // The system's photo picker needs no permission.
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;
    const image = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > longestSide) {
      image.resize(asset.width > asset.height ? { width: longestSide } : { height: longestSide });
    }
    const { uri } = await (await image.renderAsync()).saveAsync({ format, compress: 0.85 });
    const stem = (asset.fileName ?? 'Foto').replace(/\.\w+$/, '');
    return { uri, name: `${stem}.${extension}`, type: `image/${format}` };
  } catch {
    throw knownError('unsupported_type');
  }
}

export async function upload<N extends 'uploadDocument' | 'uploadLogo'>(
  name: N,
  input: Call<N>,
  content: { fields?: Record<string, string>; file: LocalFile; onProgress?: (fraction: number) => void }
): Promise<Reply<N>> {
  const form = new FormData();
  for (const [field, value] of Object.entries(content.fields ?? {})) form.append(field, value);
  await appendFile(form, content.file);
  return call(name, input, {
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 5 * 60 * 1000,
    onUploadProgress: ({ progress }) => content.onProgress?.(progress ?? 0),
  });
}
