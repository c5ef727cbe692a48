import type { PickedPhoto } from '../services/imagePicker';
import { TRANSFER_TIMEOUT_MS } from './httpClient';

interface PhotoUploadOptions {
  body: { photo: Blob };
  bodySerializer: () => FormData;
  headers: Record<string, string>;
  timeout: number;
}

/** Returns the options that make a generated upload function send photo as a multipart form. */
export function getPhotoUploadOptions(photo: PickedPhoto): PhotoUploadOptions {
  // The generated serializer and the DOM types accept only a Blob, not React Native's local file.
  const body = { photo: photo as Blob };
  const form = new FormData();
  form.append('photo', body.photo);
  return {
    body,
    bodySerializer: () => form,
    // Android rejects a form with axios's default content type.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  };
}
