import type { SharingService } from '@matspot/mobile/src/services/sharing';

/** Copies shared text to the clipboard and downloads shared files. */
export const previewSharing: SharingService = {
  shareText: (text) => navigator.clipboard.writeText(text),
  shareFile: async ({ fileName, mimeType, content }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
