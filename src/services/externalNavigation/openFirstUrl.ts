import type { UrlOpener } from '@/platform/appServices';

/** Tries `urls` in order until one opens. Resolves to false when none does, and never rejects. */
export async function openFirstUrl(
  urlOpener: UrlOpener,
  urls: readonly string[],
): Promise<boolean> {
  for (const url of urls) {
    try {
      await urlOpener.openUrl(url);
      return true;
    } catch {
      // A rejection means that no installed app handles this URL.
    }
  }
  return false;
}
