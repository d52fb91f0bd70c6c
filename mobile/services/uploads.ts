import { limits, type Call, type Reply } from '@nahstelle/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { call } from './api';
import { knownError } from './errors';
import { appendFile, discardCopy, type LocalFile } from './files';

/** Null when the user cancels. */
export async function pickPdf(): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > limits.documentBytes) {
    discardCopy(asset.uri);
    throw knownError('too_large');
  }
  return { uri: asset.uri, name: asset.name, type: 'application/pdf' };
}

const imageUses = {
  /** An A4 page stays legible at this size. */
  document: { longestSide: 2400, format: SaveFormat.JPEG, extension: 'jpg' },
  logo: { longestSide: 512, format: SaveFormat.PNG, extension: 'png' },
};

type ImageUse = keyof typeof imageUses;

async function reencode({ uri, width, height, fileName }: ImagePickerAsset, use: ImageUse): Promise<LocalFile> {
  const { longestSide, format, extension } = imageUses[use];
  const original = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    original.resize(width > height ? { width: longestSide } : { height: longestSide });
  // A decoded photo can take 200 MB, which must not wait for the garbage collector.
  const image = await original.renderAsync().finally(() => original.release());
  const saved = await image.saveAsync({ format, compress: 0.85 }).finally(() => image.release());
  const stem = (fileName ?? 'Foto').replace(/\.\w+$/, '');
  return { uri: saved.uri, name: `${stem}.${extension}`, type: `image/${format}` };
}

/** Re-encodes whatever the camera made, HEIC included, and shrinks it. Null when the user cancels. */
export async function pickImage(use: ImageUse): Promise<LocalFile | null> {
  try {
    // The system's photo picker needs no permission.
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset ? await reencode(asset, use).finally(() => discardCopy(asset.uri)) : null;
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
  }).finally(() => discardCopy(content.file.uri));
}
