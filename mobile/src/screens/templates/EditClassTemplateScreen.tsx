import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getTemplatePreviewQueryOptions,
  type TemplatePreview,
  useDeleteClassTemplate,
  useUpdateClassTemplate,
} from '../../api/classTemplates';
import { SubmitButton } from '../../components/form/SubmitButton';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { DeleteTemplateButton } from '../../components/templates/DeleteTemplateButton';
import { LiveTemplatePreview } from '../../components/templates/LiveTemplatePreview';
import { TemplateEffectBanner } from '../../components/templates/TemplateEffectBanner';
import { TemplateFields } from '../../components/templates/TemplateFields';
import { ConfirmSheet, IconButton, Screen } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import {
  getTemplateChanges,
  getTemplateFormValues,
  requiresConfirmation,
  type TemplateFormOutput,
  templateFormSchema,
} from '../../utils/classForms';

export function EditClassTemplateScreen({
  navigation,
  route,
}: RootScreenProps<'EditClassTemplate'>): ReactNode {
  const { template } = route.params;
  const gymId = template.gym_id;
  const { t } = useTranslation(['templates', 'common']);
  const queryClient = useQueryClient();
  const updateMutation = useUpdateClassTemplate(template);
  const deleteMutation = useDeleteClassTemplate(template);
  const [previewToConfirm, setPreviewToConfirm] = useState<TemplatePreview>();

  async function saveTemplate(values: TemplateFormOutput): Promise<void> {
    const changes = getTemplateChanges(template, values);
    // The confirmation sheet submits the form a second time.
    if (!previewToConfirm) {
      const preview = await queryClient.fetchQuery(
        getTemplatePreviewQueryOptions(template.id, changes),
      );
      if (requiresConfirmation(preview.effect)) return setPreviewToConfirm(preview);
    }
    await updateMutation.mutateAsync(changes, { onSettled: () => setPreviewToConfirm(undefined) });
    showSuccessToast(t('edit.done'));
    navigation.goBack();
  }

  async function deleteTemplate(): Promise<void> {
    await deleteMutation.mutateAsync();
    showSuccessToast(t('delete.done'));
    navigation.goBack();
  }

  const form = useSchemaForm({
    schema: templateFormSchema,
    defaultValues: getTemplateFormValues(template),
    onSubmit: saveTemplate,
  });

  return (
    <Screen
      layout="form"
      title={t('edit.title')}
      actions={
        <>
          <IconButton
            icon="copy-outline"
            label={t('edit.duplicate')}
            onPress={() =>
              navigation.replace('CreateClassTemplate', { gymId, sourceTemplate: template })
            }
          />
          <DeleteTemplateButton template={template} onConfirm={deleteTemplate} />
        </>
      }
      footer={<SubmitButton form={form} label={t('common:actions.saveChanges')} />}
    >
      <TemplateFields
        form={form}
        gymId={gymId}
        instructorName={template.instructor_name}
        preview={<LiveTemplatePreview form={form} template={template} />}
      />
      <ConfirmSheet
        visible={previewToConfirm !== undefined}
        title={t('edit.confirmTitle')}
        confirmLabel={t('edit.confirm')}
        cancelLabel={t('common:unsavedChanges.keepEditing')}
        pending={form.isSubmitting}
        onConfirm={form.submit}
        onClose={() => setPreviewToConfirm(undefined)}
      >
        {previewToConfirm && <TemplateEffectBanner {...previewToConfirm} />}
      </ConfirmSheet>
      <UnsavedChangesGuard
        form={form}
        isSaved={updateMutation.isSuccess || deleteMutation.isPending || deleteMutation.isSuccess}
      />
    </Screen>
  );
}
