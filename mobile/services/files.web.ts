import { call } from './api';
import type { LocalFile, RemoteFile } from './files';

const urls: string[] = [];

export async function appendFile(form: FormData, { uri, name }: LocalFile): Promise<void> {
  form.append('file', await (await fetch(uri)).blob(), name);
}

export async function openFile({ route, id, name }: RemoteFile): Promise<void> {
  const bytes: unknown = await call(route, { params: { id } }, { responseType: 'blob', timeout: 0 });
  const href = URL.createObjectURL(bytes as Blob);
  urls.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export function discardCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function forgetDownloads(): void {
  for (const url of urls.splice(0)) URL.revokeObjectURL(url);
}
