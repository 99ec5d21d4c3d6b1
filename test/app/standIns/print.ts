import { files } from './fileSystem';

export const printAsync = jest.fn(async () => undefined);

/** The file holds the HTML instead of a PDF, so that a test can read it. */
export async function printToFileAsync({ html }) {
  const uri = 'file:///cache/Print/output.pdf';
  files.set(uri, html);
  return { uri };
}
