import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gym } from '../../api/generated';
import { useSaveGymPhoto } from '../../api/gyms';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useDeviceServices } from '../../services/deviceServices';
import { showErrorToast, showSuccessToast } from '../../services/feedback';
import { GYM_PHOTO_OPTIONS } from '../../services/imagePicker';
import { Avatar, Banner, Button, IconButton, Row } from '../ui';

/** Saves a chosen photo at once, independently of the form around it. */
export function GymPhotoField({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation('gyms');
  const { imagePicker } = useDeviceServices();
  const { mutate: savePhoto, isPending, variables: sentPhoto, error } = useSaveGymPhoto(gym.id);

  async function choosePhoto(): Promise<void> {
    const photo = await imagePicker.pickPhoto(GYM_PHOTO_OPTIONS);
    if (photo) savePhoto(photo, { onSuccess: () => showSuccessToast(t('photo.saved')) });
  }

  return (
    <>
      <Row gap="lg">
        <Avatar shape="square" size={80} name={gym.name} photoUrl={gym.photo_url} />
        <Row flex wrap>
          <Button
            compact
            variant="tonal"
            icon="image-outline"
            label={t(gym.photo_url ? 'photo.change' : 'photo.add')}
            pending={isPending && sentPhoto !== null}
            onPress={() => void choosePhoto().catch(showErrorToast)}
          />
          {gym.photo_url !== undefined && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('photo.remove')}
              pending={isPending && sentPhoto === null}
              onPress={() =>
                savePhoto(null, { onSuccess: () => showSuccessToast(t('photo.removed')) })
              }
            />
          )}
        </Row>
      </Row>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}
