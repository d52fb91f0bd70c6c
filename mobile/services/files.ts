import { routePath, routes } from '@nahstelle/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { serverUrl } from '@/constants/config';
import { requestHeaders } from './api';
import { offlineError } from './errors';

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface RemoteFile {
  route: 'getDocumentFile' | 'getInterviewCalendar';
  id: string;
  name: string;
  type: string;
}

const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

/** React Native's FormData streams a `{ uri, name, type }` part from disk. */
export async function appendFile(form: FormData, file: LocalFile): Promise<void> {
  form.append('file', file as unknown as Blob);
}

/** Downloads with the session's token, which another app could not send, then offers the apps that open it. */
export async function openFile({ route, id, name, type }: RemoteFile): Promise<void> {
  const folder = downloads();
  folder.create({ idempotent: true });
  const target = new File(folder, name.replace(/[^\w.äöüÄÖÜß-]+/g, '_'));
  const url = serverUrl + routePath(routes[route], { id });
  const file = await File.downloadFileAsync(url, target, { headers: requestHeaders(), idempotent: true }).catch(() => {
    throw offlineError();
  });
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

export function forgetDownloads(): void {
  const folder = downloads();
  if (folder.exists) folder.delete();
}
