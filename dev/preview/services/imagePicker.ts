import type { ImagePickerService } from '@matspot/mobile/src/services/imagePicker';

/** Opens the browser's file dialog. The photo is uploaded at its original size. */
export const previewImagePicker: ImagePickerService = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
};
