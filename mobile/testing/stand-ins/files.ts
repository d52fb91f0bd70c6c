import { device } from '../device';

type Place = string | { uri: string };

const uriOf = (parts: Place[]): string => parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

class Directory {
  uri: string;
  constructor(...parts: Place[]) {
    this.uri = uriOf(parts);
  }
  private contents = (): string[] => [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  get exists(): boolean {
    return this.contents().length > 0;
  }
  create(): void {}
  delete(): void {
    for (const uri of this.contents()) device.files.delete(uri);
  }
}

class File {
  uri: string;
  constructor(...parts: Place[]) {
    this.uri = uriOf(parts);
  }
  get contentUri(): string {
    return this.uri.replace('file:', 'content:');
  }
  get exists(): boolean {
    return device.files.has(this.uri);
  }
  delete(): void {
    device.files.delete(this.uri);
  }
  static async downloadFileAsync(url: string, target: File, { headers }: RequestInit): Promise<File> {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Unable to download a file: response has status ${response.status}`);
    device.files.set(target.uri, new Uint8Array(await response.arrayBuffer()));
    return target;
  }
}

export const fileSystem = { Directory, File, Paths: { cache: new Directory('file:///cache') } };

function handOver(uri: string, mimeType: string): void {
  device.shared.push({ uri, mimeType, bytes: Buffer.from(device.files.get(uri.replace('content:', 'file:'))!) });
}

export const sharing = {
  shareAsync: async (uri: string, { mimeType }: { mimeType: string }) => handOver(uri, mimeType),
};

export const intentLauncher = {
  async startActivityAsync(_action: string, { data, type }: { data: string; type: string }) {
    if (!device.hasViewer) throw new Error('No Activity found to handle Intent');
    handOver(data, type);
  },
};

const PHOTO_SIZE = { width: 800, height: 600 };

async function pick(folder: string) {
  if (!device.pick) return { canceled: true, assets: null };
  const { name, bytes, size = PHOTO_SIZE } = device.pick;
  const uri = `file:///cache/${folder}/${encodeURIComponent(name)}`;
  device.files.set(uri, bytes);
  return { canceled: false, assets: [{ uri, name, fileName: name, size: bytes.length, ...size }] };
}

export const documentPicker = { getDocumentAsync: () => pick('DocumentPicker') };
export const imagePicker = { launchImageLibraryAsync: () => pick('ImagePicker') };

/** Records the size and format that it is asked for, and leaves the bytes as they are. */
function manipulate(source: string) {
  let { width, height } = device.pick?.size ?? PHOTO_SIZE;
  const saveAsync = async ({ format }: { format: string }) => {
    const uri = `file:///cache/ImageManipulator/${device.savedPhotos.push({ format, width, height })}.${format}`;
    device.files.set(uri, device.files.get(source)!);
    return { uri };
  };
  return {
    resize(to: { width?: number; height?: number }) {
      const scale = to.width ? to.width / width : to.height! / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
}

export const imageManipulator = { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate } };

/** Like React Native's, it reads a `{ uri, name, type }` part from the phone's files, and percent-encodes its name. */
export class PhoneFormData extends FormData {
  append(field: string, value: any, ...fileName: string[]): void {
    if (!value.uri) return super.append(field, value, ...fileName);
    super.append(
      field,
      new Blob([new Uint8Array(device.files.get(value.uri)!)], { type: value.type }),
      encodeURIComponent(value.name)
    );
  }
}
