import { routePath, routes } from '@nahstelle/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { serverUrl } from '@/constants/config';
import { call, requestHeaders } from './api';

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

/** A file's name may have 255 bytes, and an umlaut takes up to three. */
const MAX_NAME_LENGTH = 80;
/** Android's FLAG_GRANT_READ_URI_PERMISSION. */
const GRANT_READ = 1;

const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

/** React Native's FormData streams a `{ uri, name, type }` part from disk. */
export async function appendFile(form: FormData, file: LocalFile): Promise<void> {
  form.append('file', file as unknown as Blob);
}

async function download({ route, id, name }: RemoteFile): Promise<File> {
  // Viewers remember a file by its path, and most résumés have the same name.
  const folder = new Directory(downloads(), id);
  folder.create({ intermediates: true, idempotent: true });
  const target = new File(folder, name.replace(/[^\w.äöüÄÖÜß-]+/g, '_').slice(-MAX_NAME_LENGTH));
  const url = serverUrl + routePath(routes[route], { id });
  try {
    return await File.downloadFileAsync(url, target, { headers: requestHeaders(), idempotent: true });
  } catch (error) {
    // A failed download has no status. This call rejects with the reason, if it lies with the network or the server.
    await call(route, { params: { id } }, { method: 'HEAD' });
    throw error;
  }
}

/** Downloads with the session's token, which another app could not send, then hands the file to one that opens it. */
export async function openFile(remote: RemoteFile): Promise<void> {
  const { name, type } = remote;
  const file = await download(remote);
  const share = (): Promise<void> => shareAsync(file.uri, { mimeType: type, dialogTitle: name });
  if (Platform.OS !== 'android') return share();
  // Android's share sheet lists no viewers or calendars, so it serves only where the phone has none.
  await startActivityAsync('android.intent.action.VIEW', { data: file.contentUri, type, flags: GRANT_READ }).catch(
    share
  );
}

/** Deletes the copy that a picker has left in the app's cache. */
export function discardCopy(uri: string): void {
  const copy = uri.startsWith(Paths.cache.uri) ? new File(uri) : undefined;
  if (copy?.exists) copy.delete();
}

export function forgetDownloads(): void {
  const folder = downloads();
  if (folder.exists) folder.delete();
}
