import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** A4 in points. `margins` applies on iOS, which ignores the `@page` rule. */
const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 45, right: 40, bottom: 45, left: 40 },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** On Android the receiving app reads a file after `shareAsync` resolves, so removal waits until here. */
export function removeExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

function prepareExportFile(fileName: string): File {
  removeExportedFiles();
  getExportDirectory().create();
  return new File(getExportDirectory(), fileName);
}

export async function exportJsonFile(fileName: string, json: string): Promise<void> {
  const file = prepareExportFile(fileName);
  await file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export async function printHtml(html: string): Promise<void> {
  await printAsync({ html, ...PAGE_LAYOUT }).catch((error: { code?: string }) => {
    // iOS rejects when the user closes the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Null on a platform whose print dialog is the only way to make a PDF. */
export const sharePdf: ((fileName: string, html: string) => Promise<void>) | null = async (
  fileName,
  html,
) => {
  const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT });
  const file = prepareExportFile(fileName);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
