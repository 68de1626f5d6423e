export function downloadFile(file: { fileName: string; mimeType: string; content: string }): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([file.content], { type: file.mimeType }));
  anchor.download = file.fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}
