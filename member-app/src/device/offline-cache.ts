import { Directory, File, Paths } from 'expo-file-system';

/** A phone has the app's files installed. */
export function cacheAppForOffline(): void {}

const mapFolder = (): Directory => new Directory(Paths.document, 'map');
const savedFile = (url: string): File => new File(mapFolder(), url.slice(url.lastIndexOf('/') + 1));

/** Saves the map's pictures, then deletes the last map's. Rejects if one fails. */
export async function cacheMapForOffline(urls: string[]): Promise<void> {
  const folder = mapFolder();
  folder.create({ idempotent: true });
  for (const url of urls.filter((each) => !savedFile(each).exists)) {
    // Android leaves a part of the file when a download fails.
    const partial = new File(folder, 'download');
    await (await File.downloadFileAsync(url, partial, { idempotent: true })).move(savedFile(url));
  }
  const wanted = urls.map((url) => savedFile(url).name);
  for (const file of folder.list()) if (!wanted.includes(file.name)) file.delete();
}

/** Where to load a map's picture from: its saved copy, if there is one. */
export function offlineMapUri(url: string): string {
  const file = savedFile(url);
  return file.exists ? file.uri : url;
}
