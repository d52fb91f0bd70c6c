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
  static async downloadFileAsync(url: string, target: File, { headers }: RequestInit): Promise<File> {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Unable to download a file: response has status ${response.status}`);
    device.files.set(target.uri, new Uint8Array(await response.arrayBuffer()));
    return target;
  }
}

export const fileSystem = { Directory, File, Paths: { cache: new Directory('file:///cache') } };

export const sharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    device.shared.push({ uri, mimeType, bytes: Buffer.from(device.files.get(uri)!) });
  },
};

async function pick(folder: string) {
  if (!device.pick) return { canceled: true, assets: null };
  const { name, bytes, size = { width: 800, height: 600 } } = device.pick;
  const uri = `file:///cache/${folder}/${encodeURIComponent(name)}`;
  device.files.set(uri, bytes);
  return { canceled: false, assets: [{ uri, name, fileName: name, size: bytes.length, ...size }] };
}

export const documentPicker = { getDocumentAsync: () => pick('DocumentPicker') };
export const imagePicker = { launchImageLibraryAsync: () => pick('ImagePicker') };

/** Leaves the bytes as they are. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri: string) => ({ resize() {}, renderAsync: async () => ({ saveAsync: async () => ({ uri }) }) }),
  },
};

/** Like React Native's, it reads a `{ uri, name, type }` part from the phone's files. */
export class PhoneFormData extends FormData {
  append(field: string, value: any, ...fileName: string[]): void {
    if (!value.uri) return super.append(field, value, ...fileName);
    super.append(field, new Blob([new Uint8Array(device.files.get(value.uri)!)], { type: value.type }), value.name);
  }
}
