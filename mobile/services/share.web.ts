export async function shareLink(title: string, url: string): Promise<boolean> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return true;
  }
  // Closing the share sheet rejects.
  await navigator.share({ title, url }).catch(() => undefined);
  return false;
}
