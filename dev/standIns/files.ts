import type { FilesAdapter, PickedFile } from '../../src/services/device/Device';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    uri: URL.createObjectURL(file),
    createFormData() {
      const formData = new FormData();
      formData.append('file', file);
      return formData;
    },
  };
}

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function downloadFile(content: string, fileName: string): void {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const files: FilesAdapter = {
  pickImage: () => pickFile('image/*'),
  pickCsv: () => pickFile('.csv'),
  // A browser cannot write a PDF, so the preview saves the HTML that a phone prints.
  sharePdf: async (html, fileName) => downloadFile(html, fileName.replace(/\.pdf$/, '.html')),
  shareCsv: async (content, fileName) => downloadFile(`\uFEFF${content}`, fileName),
};
