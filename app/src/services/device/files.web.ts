let printFrame: HTMLIFrameElement | undefined;
let downloadUrl: string | undefined;

export function removeExportedFiles(): void {
  printFrame?.remove();
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
}

export async function exportJsonFile(fileName: string, json: string): Promise<void> {
  removeExportedFiles();
  downloadUrl = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
}

/** expo-print ignores `html` on the web and prints the app, so this prints a hidden frame. */
export function printHtml(html: string): Promise<void> {
  removeExportedFiles();
  const frame = document.createElement('iframe');
  printFrame = frame;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      resolve();
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  });
}

export const sharePdf = null;
