import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Gym, GymOverview } from '../../api/generated';
import { useUpdateGym } from '../../api/gyms';
import { showSuccessToast } from '../../services/feedback';
import { dismissChecklist, useIsChecklistDismissed } from '../../store/checklistStore';
import { spacing } from '../../theme';
import { ConfirmActionSheet } from '../form/ConfirmActionSheet';
import { Column, GradientCard, Icon, IconButton, ListRow, ProgressBar, Row, Text } from '../ui';

interface SetupStep {
  name: 'classes' | 'members' | 'listing';
  isDone: boolean;
  onPress: () => void;
}

/** The first steps of a new gym. It disappears when they are done or the admin dismisses it. */
export function SetupChecklist({ gym, overview }: { gym: Gym; overview: GymOverview }): ReactNode {
  const { t } = useTranslation('manage');
  const navigation = useNavigation();
  const isDismissed = useIsChecklistDismissed(gym.id);
  const { mutateAsync: updateGym } = useUpdateGym(gym.id);
  const [isListingSheetOpen, setIsListingSheetOpen] = useState(false);

  const steps: SetupStep[] = [
    {
      name: 'classes',
      isDone: overview.class_template_count > 0,
      onPress: () => navigation.navigate('CreateClassTemplate', { gymId: gym.id }),
    },
    {
      name: 'members',
      isDone: overview.active_invite_code_count > 0 || overview.active_member_count > 1,
      onPress: () => navigation.navigate('InviteCodes', { gymId: gym.id, opensForm: true }),
    },
    { name: 'listing', isDone: gym.is_listed, onPress: () => setIsListingSheetOpen(true) },
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (isDismissed || doneCount === steps.length) return null;

  async function publishGym(): Promise<void> {
    await updateGym({ is_listed: true });
    showSuccessToast(t('listing.done'));
  }

  const progressText = t('checklist.progress', { doneCount, stepCount: steps.length });
  return (
    <GradientCard tone="primary" gap="sm" style={styles.card}>
      <Row>
        <Column flex>
          <Text role="heading" variant="section">
            {t('checklist.title')}
          </Text>
          <Text variant="caption" color="text">
            {progressText}
          </Text>
        </Column>
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t('checklist.dismiss')}
          onPress={() => dismissChecklist(gym.id)}
        />
      </Row>
      <ProgressBar progress={doneCount / steps.length} label={progressText} />
      <Column style={styles.steps}>
        {steps.map((step) => (
          <SetupStepRow key={step.name} {...step} />
        ))}
      </Column>
      <ConfirmActionSheet
        visible={isListingSheetOpen}
        title={t('listing.title', { gym: gym.name })}
        message={t('listing.message')}
        confirmLabel={t('listing.confirm')}
        onConfirm={publishGym}
        onClose={() => setIsListingSheetOpen(false)}
      />
    </GradientCard>
  );
}

function SetupStepRow({ name, isDone, onPress }: SetupStep): ReactNode {
  const { t } = useTranslation('manage');
  const title = t(`checklist.${name}.title`);

  return isDone ? (
    <ListRow
      leading={<Icon name="checkmark-circle" size={26} color="success" />}
      title={title}
      titleColor="textSecondary"
      subtitle={t('checklist.done')}
    />
  ) : (
    <ListRow
      leading={<Icon name="ellipse-outline" size={26} />}
      title={title}
      subtitle={t(`checklist.${name}.hint`)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  steps: { marginHorizontal: -spacing.lg },
});
