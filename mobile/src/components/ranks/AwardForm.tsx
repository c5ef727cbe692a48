import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, MemberRank, RankSystem } from '../../api/generated';
import { useAwardRanks, useSetExistingRank } from '../../api/ranks';
import { useFormField } from '../../hooks/useFormField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessToast } from '../../services/feedback';
import type { LocalDate } from '../../utils/dates';
import { findCurrentBelt, listAwardableBelts, listBelts } from '../../utils/ranks';
import { FormDateTimeField } from '../form/FormDateTimeField';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { Screen } from '../ui';
import { BeltPicker } from './BeltPicker';
import { awardFormSchema } from './rankFormSchemas';
import { RankSystemField } from './RankSystemField';

/** `award` grants a higher step and notifies; `existing` records a step that is already held. */
export type AwardMode = 'award' | 'existing';

interface AwardFormProps {
  mode: AwardMode;
  member: Member;
  memberRanks: MemberRank[];
  systems: RankSystem[];
  initialSystem: RankSystem;
  today: LocalDate;
}

export function AwardForm(props: AwardFormProps): ReactNode {
  const { mode, member, memberRanks, systems, initialSystem, today } = props;
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();
  const { mutateAsync: awardRanks } = useAwardRanks();
  const { mutateAsync: setExistingRank } = useSetExistingRank();
  const [system, setSystem] = useState(initialSystem);
  // The member's belts change on save, and the choices must not change with them.
  const [memberBelts] = useState(() => memberRanks.map((rank) => rank.belt));

  function getInitialValues(selectedSystem: RankSystem) {
    const currentAward = memberRanks.find(({ belt }) => belt.system_id === selectedSystem.id)
      ?.awards[0];
    const editedAward = mode === 'existing' ? currentAward : undefined;
    return {
      belt: editedAward?.belt ?? listAwardableBelts(selectedSystem, memberBelts)[0],
      awarded_on: editedAward?.awarded_on ?? today,
      earlier_class_count: String(editedAward?.earlier_class_count ?? 0),
    };
  }

  const form = useSchemaForm({
    schema: awardFormSchema,
    defaultValues: { ...getInitialValues(initialSystem), note: '' },
    onSubmit: async ({ belt, awarded_on, note, earlier_class_count }) => {
      const { system_id: systemId, rank_id, stripe_count } = belt;
      const step = { user_id: member.user_id, rank_id, stripe_count };
      if (mode === 'award') await awardRanks({ systemId, awarded_on, note, awards: [step] });
      else await setExistingRank({ systemId, awarded_on, earlier_class_count, ...step });
      showSuccessToast(t(`${mode}.saved`));
      navigation.goBack();
    },
  });
  const { control } = form;
  const beltField = useFormField(control, 'belt');

  function selectSystem(selectedSystem: RankSystem): void {
    setSystem(selectedSystem);
    form.reset(
      { ...getInitialValues(selectedSystem), note: form.getValues('note') },
      { keepDefaultValues: true },
    );
  }

  return (
    <Screen
      layout="form"
      title={t(`${mode}.title`)}
      subtitle={member.display_name}
      footer={<SubmitButton form={form} label={t(`${mode}.submit`)} />}
    >
      <RankSystemField systems={systems} value={system} onChange={selectSystem} />
      <BeltPicker
        belts={mode === 'award' ? listAwardableBelts(system, memberBelts) : listBelts(system)}
        currentBelt={findCurrentBelt(system, memberBelts)}
        value={beltField.value}
        onChange={beltField.onChange}
      />
      <FormDateTimeField
        control={control}
        name="awarded_on"
        mode="date"
        label={t(`${mode}.date`)}
        maximumDate={today}
      />
      {mode === 'award' ? (
        <FormTextField
          control={control}
          name="note"
          label={t('award.note')}
          hint={t('award.noteHint')}
          returnKeyType="done"
        />
      ) : (
        <FormTextField
          control={control}
          name="earlier_class_count"
          label={t('existing.earlierClasses')}
          hint={t('existing.earlierClassesHint')}
          inputMode="numeric"
          returnKeyType="done"
        />
      )}
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
