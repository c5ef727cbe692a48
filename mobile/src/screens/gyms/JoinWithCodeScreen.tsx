import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRedeemInviteCode } from '../../api/memberships';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { ActingProfileMenu } from '../../components/family/ActingProfileMenu';
import { FormTextField } from '../../components/form/FormTextField';
import { CODE_INPUT_STYLE } from '../../components/form/inputPresets';
import { SubmitButton } from '../../components/form/SubmitButton';
import { IconButton } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { showErrorToast, showSuccessToast } from '../../services/feedback';
import { selectGym } from '../../store/selectedGymStore';
import { extractInviteCode, formatInviteCode, INVITE_CODE_PATTERN } from '../../utils/inviteCodes';

/** Returns the formatted code in text, or text itself when it holds no code. */
function getFieldText(text: string): string {
  const code = extractInviteCode(text);
  return INVITE_CODE_PATTERN.test(code) ? formatInviteCode(code) : text;
}

export function JoinWithCodeScreen({ route }: RootScreenProps<'JoinWithCode'>): ReactNode {
  const { t } = useTranslation('gyms');
  const linkedCode = route.params?.code ?? '';

  return (
    <AuthLayout
      icon="key"
      title={t('join.title')}
      message={t(linkedCode ? 'join.linkMessage' : 'join.message')}
    >
      <ActingProfileMenu purpose="joining" />
      <InviteCodeForm key={linkedCode} initialText={getFieldText(linkedCode)} />
    </AuthLayout>
  );
}

function InviteCodeForm({ initialText }: { initialText: string }): ReactNode {
  const { t } = useTranslation('gyms');
  const navigation = useNavigation();
  const { mutateAsync: redeemInviteCode } = useRedeemInviteCode();
  const form = useSchemaForm({
    schema: z.object({
      code: z.string().overwrite(extractInviteCode).regex(INVITE_CODE_PATTERN, t('join.malformed')),
    }),
    defaultValues: { code: initialText },
    fieldsByErrorCode: { invalid_invite_code: 'code' },
    onSubmit: async ({ code }) => {
      const { gym } = await redeemInviteCode(code);
      selectGym(gym.id);
      showSuccessToast(t('join.done', { gym: gym.name }));
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    },
  });

  async function pasteCode(): Promise<void> {
    const text = await getStringAsync();
    if (text) form.setValue('code', getFieldText(text), { shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('join.codeLabel')}
        autoFocus={initialText === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        inputStyle={CODE_INPUT_STYLE}
        onSubmitEditing={form.submit}
        button={
          <IconButton
            icon="clipboard-outline"
            size={20}
            label={t('join.paste')}
            onPress={() => void pasteCode().catch(showErrorToast)}
          />
        }
      />
      <SubmitButton form={form} label={t('join.submit')} />
    </>
  );
}
