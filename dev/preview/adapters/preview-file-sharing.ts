import type {
  FileSharing,
  SharedFile,
} from '@tune-tracker/mobile/adapters/file-sharing/file-sharing.ts';

function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Downloads what a phone would pass to the share sheet. */
export const previewFileSharing: FileSharing = {
  shareText: (content) => downloadFile({ fileName: 'shared.txt', mimeType: 'text/plain', content }),
  shareFile: downloadFile,
};
