import type { Geo } from '@nahstelle/contract';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
  /** Of a photo. */
  size?: { width: number; height: number };
}

const newDevice = () => ({
  /** Where the phone is, or why it does not say. */
  position: 'denied' as Geo | 'denied' | 'never',
  /** What the user takes from the next picker. Without it, they cancel. */
  pick: undefined as PickedFile | undefined,
  savedPhotos: [] as { format: string; width: number; height: number }[],
  /** Whether Android has an app that shows the file. */
  hasViewer: true,
  keychain: new Map<string, string>(),
  storage: new Map<string, string>(),
  /** By URI. */
  files: new Map<string, Uint8Array>(),
  /** The files that were handed to other apps. */
  shared: [] as { uri: string; mimeType?: string; bytes: Buffer }[],
});

/** The state of the phone, which the stand-ins read and write. Each test starts with a new one. */
export const device = newDevice();

export function resetDevice(): void {
  Object.assign(device, newDevice());
}
