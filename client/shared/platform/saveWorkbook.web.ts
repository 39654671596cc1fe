export function saveWorkbook(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href, download: `${name}.xlsx` }).click();
  setTimeout(() => URL.revokeObjectURL(href));
  return Promise.resolve();
}
