import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Gym } from '../../api/generated';
import { useCloseGym } from '../../api/gyms';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessToast } from '../../services/feedback';
import { normalizeSearchText } from '../../utils/searchText';
import { FormError } from '../form/FormError';
import { FormTextField } from '../form/FormTextField';
import { Button, ConfirmSheet } from '../ui';

interface CloseGymButtonProps {
  gym: Gym;
  onClosed?: () => void;
}

/** Closing cannot be undone, so the admin confirms it by typing the gym's name. */
export function CloseGymButton({ gym, onClosed }: CloseGymButtonProps): ReactNode {
  const { t } = useTranslation('gyms');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutateAsync: closeGym } = useCloseGym(gym.id);
  const isGymName = (name: string) => normalizeSearchText(name) === normalizeSearchText(gym.name);
  const form = useSchemaForm({
    schema: z.object({ name: z.string().refine(isGymName, t('close.nameMismatch')) }),
    defaultValues: { name: '' },
    onSubmit: async () => {
      await closeGym();
      closeSheet();
      showSuccessToast(t('close.done', { gym: gym.name }));
      onClosed?.();
    },
  });

  function closeSheet(): void {
    form.reset();
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        label={t('close.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t('close.title', { gym: gym.name })}
        message={t('close.message')}
        confirmLabel={t('close.confirm')}
        cancelLabel={t('close.cancel')}
        pending={form.isSubmitting}
        onConfirm={form.submit}
        onClose={closeSheet}
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t('close.nameLabel')}
          autoCorrect={false}
          returnKeyType="done"
        />
        <FormError form={form} />
      </ConfirmSheet>
    </>
  );
}
