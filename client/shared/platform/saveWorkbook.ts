import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function saveWorkbook(name: string, bytes: Uint8Array): Promise<void> {
  const file = new File(Paths.cache, `${name}.xlsx`);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  });
}
