import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const FOLDER = 'export';

export function discardSavedFile(): void {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}

/**
 * Offers the file in the share sheet. The working copy stays in the app's cache until sign-out,
 * because on Android the receiving app may read it after the sheet has closed.
 */
export async function saveJsonFile(name: string, contents: Blob): Promise<void> {
  const file = new File(Paths.cache, FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(await new Response(contents).text());
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
