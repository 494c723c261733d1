import type { FileContent, PickedFile } from '../../services/files';
import type { FileTransport } from '../fakeFiles';

/** A browser cannot print to a file, so a PDF is downloaded as its HTML. */
function downloadFile({ baseName, type, text }: FileContent): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
  link.download = `${baseName}.${type === 'pdf' ? 'html' : type}`;
  link.click();
  URL.revokeObjectURL(link.href);
}

const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  readText: () => file.text(),
  readBytes: async () => new Uint8Array(await file.arrayBuffer()),
});

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

export const browserFileTransport: FileTransport = { sendFile: downloadFile, pickFile };
