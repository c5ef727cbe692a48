import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePickerService } from '../imagePicker';

const JPEG_QUALITY = 0.85;

/** Uses the system photo picker, which needs no permission. */
export const nativeImagePicker: ImagePickerService = {
  pickPhoto: async ({ maxEdge, isSquare = false }) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: isSquare,
      aspect: [1, 1],
    });
    const asset = assets?.[0];
    if (!asset) return null;

    const context = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > maxEdge) {
      context.resize(asset.width >= asset.height ? { width: maxEdge } : { height: maxEdge });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, name: 'photo.jpg', type: 'image/jpeg' };
  },
};
