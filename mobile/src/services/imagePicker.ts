/** A file on the device, in the form that React Native's FormData uploads. */
interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export type PickedPhoto = LocalFile | Blob;

export interface PhotoOptions {
  /** The longest edge of the result, in pixels. A smaller photo is not enlarged. */
  maxEdge: number;
  /** Lets the user crop the photo to a square. */
  isSquare?: boolean;
}

export const USER_PHOTO_OPTIONS: PhotoOptions = { maxEdge: 512, isSquare: true };
export const GYM_PHOTO_OPTIONS: PhotoOptions = { maxEdge: 1600 };

export interface ImagePickerService {
  /** Opens the photo library. Resolves to null when the user cancels. */
  pickPhoto: (options: PhotoOptions) => Promise<PickedPhoto | null>;
}
