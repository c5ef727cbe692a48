import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendAnnouncement } from '../../api/announcements';
import { zAnnouncementRequest } from '../../api/generated/zod.gen';
import { AudienceHeader } from '../../components/announcements/AudienceHeader';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { Card, Screen, Text } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../services/feedback';
import { createTrimmedSchema } from '../../utils/formSchemas';

const textSchema = zAnnouncementRequest.shape.text;
const schema = zAnnouncementRequest.extend({ text: createTrimmedSchema(textSchema) });

export function SendAnnouncementScreen({
  navigation,
  route,
}: RootScreenProps<'SendAnnouncement'>): ReactNode {
  const { audience } = route.params;
  const { t } = useTranslation('announcements');
  const { mutateAsync: sendAnnouncement } = useSendAnnouncement(audience);
  const form = useSchemaForm({
    schema,
    defaultValues: { text: '' },
    onSubmit: async (request) => {
      const announcement = await sendAnnouncement(request);
      showSuccessToast(t('recipientCount', { count: announcement.recipient_count }));
      navigation.goBack();
    },
  });
  const { length } = useWatch({ control: form.control, name: 'text' });

  return (
    <Screen
      layout="form"
      title={t('form.title')}
      footer={<SubmitButton form={form} label={t('form.send')} />}
    >
      <Card>
        <AudienceHeader
          type={audience.type}
          name={audience.name}
          detail={t(`audiences.${audience.type}`)}
        />
      </Card>
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('form.text')}
        hint={t('form.length', { length, maxLength: textSchema.maxLength })}
      />
      <Text variant="caption">{t('form.note')}</Text>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
