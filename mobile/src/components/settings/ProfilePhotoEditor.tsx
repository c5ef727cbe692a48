import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../services/deviceServices';
import { showErrorToast } from '../../services/feedback';
import { USER_PHOTO_OPTIONS, type PickedPhoto } from '../../services/imagePicker';
import { Avatar, Button, Column, Row } from '../ui';

interface ProfilePhotoEditorProps {
  name: string;
  photoUrl: string | undefined;
  /** Receives the new photo, or null to delete the current one. */
  onSave: (photo: PickedPhoto | null) => Promise<unknown>;
}

export function ProfilePhotoEditor({ name, photoUrl, onSave }: ProfilePhotoEditorProps): ReactNode {
  const { t } = useTranslation('settings');
  const { imagePicker } = useDeviceServices();
  const uploadMutation = useMutation({
    mutationFn: async () => {
      const photo = await imagePicker.pickPhoto(USER_PHOTO_OPTIONS);
      if (photo) await onSave(photo);
    },
    onError: showErrorToast,
  });
  const deleteMutation = useMutation({ mutationFn: () => onSave(null), onError: showErrorToast });

  return (
    <Column align="center" gap="xs">
      <Avatar name={name} photoUrl={photoUrl} size={96} />
      <Row wrap gap="xl" justify="center">
        <Button
          variant="link"
          icon="camera-outline"
          label={photoUrl ? t('profile.changePhoto') : t('profile.addPhoto')}
          pending={uploadMutation.isPending}
          onPress={() => uploadMutation.mutate()}
        />
        {photoUrl !== undefined && (
          <Button
            variant="link"
            icon="trash-outline"
            label={t('profile.removePhoto')}
            pending={deleteMutation.isPending}
            onPress={() => deleteMutation.mutate()}
          />
        )}
      </Row>
    </Column>
  );
}
