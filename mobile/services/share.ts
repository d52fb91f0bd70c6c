import { Share } from 'react-native';

/** Resolves to whether the link went to the clipboard, which needs saying, instead of a share sheet. */
export async function shareLink(title: string, url: string): Promise<boolean> {
  await Share.share({ title, message: `${title}\n${url}` });
  return false;
}
