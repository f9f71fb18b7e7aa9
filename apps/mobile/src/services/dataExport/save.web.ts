let savedUrl = '';

export function discardSavedFile(): void {
  URL.revokeObjectURL(savedUrl);
}

export function saveJsonFile(name: string, contents: Blob): Promise<void> {
  discardSavedFile();
  savedUrl = URL.createObjectURL(contents);
  Object.assign(document.createElement('a'), { href: savedUrl, download: name }).click();
  return Promise.resolve();
}
