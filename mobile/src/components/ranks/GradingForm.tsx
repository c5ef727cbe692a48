import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventAttendees } from '../../api/events';
import type { Belt, Event, EventAttendee, RankSystem } from '../../api/generated';
import { useGymMembership } from '../../api/memberships';
import { getPaginationProps } from '../../api/pagination';
import { useAwardRanks } from '../../api/ranks';
import { useFormField } from '../../hooks/useFormField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessToast } from '../../services/feedback';
import { getLocalDate, type LocalDate } from '../../utils/dates';
import { canAwardUser, findCurrentBelt, listAwardableBelts } from '../../utils/ranks';
import { FormDateTimeField } from '../form/FormDateTimeField';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { QueryState } from '../query/QueryState';
import { Button, EmptyState, List, Screen, SectionHeader, Sheet } from '../ui';
import { BeltPicker } from './BeltPicker';
import { GradingAttendeeRow } from './GradingAttendeeRow';
import { gradingFormSchema } from './rankFormSchemas';
import { RankSystemField } from './RankSystemField';

interface GradingFormProps {
  event: Event;
  systems: RankSystem[];
  initialSystem: RankSystem;
  today: LocalDate;
}

/** Awards steps of one system to several attendees. Each selected attendee starts at their next step. */
export function GradingForm({ event, systems, initialSystem, today }: GradingFormProps): ReactNode {
  const { t } = useTranslation(['ranks', 'ui']);
  const navigation = useNavigation();
  const ownMembership = useGymMembership(event.gym_id);
  const attendeesQuery = useEventAttendees(event.id);
  const { mutateAsync: awardRanks } = useAwardRanks();
  const [system, setSystem] = useState(initialSystem);
  const [editedAttendee, setEditedAttendee] = useState<EventAttendee>();
  const eventDate = getLocalDate(event.starts_at);
  const form = useSchemaForm({
    schema: gradingFormSchema,
    defaultValues: { awards: [], awarded_on: eventDate < today ? eventDate : today, note: '' },
    onSubmit: async ({ awards, ...details }) => {
      const steps = awards.map(({ user_id, belt: { rank_id, stripe_count } }) => ({
        user_id,
        rank_id,
        stripe_count,
      }));
      await awardRanks({ ...details, systemId: system.id, awards: steps });
      showSuccessToast(t('grading.saved', { count: awards.length }));
      navigation.goBack();
    },
  });
  const { control } = form;
  const { value: awards, onChange: setAwards } = useFormField(control, 'awards');

  const getAwardedBelt = (attendee: EventAttendee) =>
    awards.find(({ user_id }) => user_id === attendee.user_id)?.belt;
  const getNextBelt = (attendee: EventAttendee) => listAwardableBelts(system, attendee.belts)[0];

  function isEligible(attendee: EventAttendee): boolean {
    const isPermitted = canAwardUser(ownMembership, attendee.user_id);
    return isPermitted && !attendee.is_guest && getNextBelt(attendee) !== undefined;
  }

  function setAwardedBelt({ user_id }: EventAttendee, belt: Belt | undefined): void {
    const otherAwards = awards.filter((award) => award.user_id !== user_id);
    setAwards(belt ? [...otherAwards, { user_id, belt }] : otherAwards);
  }

  function selectSystem(selectedSystem: RankSystem): void {
    setSystem(selectedSystem);
    setAwards([]);
  }

  const editedBelt = editedAttendee && getAwardedBelt(editedAttendee);
  const closeSheet = () => setEditedAttendee(undefined);
  const header = (
    <>
      <RankSystemField systems={systems} value={system} onChange={selectSystem} />

      <FormDateTimeField
        control={control}
        name="awarded_on"
        mode="date"
        label={t('award.date')}
        maximumDate={today}
      />
      <FormTextField control={control} name="note" label={t('award.note')} returnKeyType="done" />

      <SectionHeader variant="overline" title={t('grading.attendees')} />
    </>
  );

  return (
    <Screen
      layout="list"
      title={t('grading.title')}
      subtitle={event.title}
      footer={
        awards.length > 0 && (
          <SubmitButton form={form} label={t('grading.submit', { count: awards.length })} />
        )
      }
    >
      <QueryState query={attendeesQuery}>
        {(attendees) => (
          <List
            {...getPaginationProps(attendeesQuery)}
            header={header}
            data={attendees.filter((attendee) => isEligible(attendee) || getAwardedBelt(attendee))}
            keyExtractor={({ user_id }) => user_id}
            renderItem={({ item }) => (
              <GradingAttendeeRow
                attendee={item}
                currentBelt={findCurrentBelt(system, item.belts)}
                awardedBelt={getAwardedBelt(item)}
                onToggle={() =>
                  setAwardedBelt(item, getAwardedBelt(item) ? undefined : getNextBelt(item))
                }
                onEdit={() => setEditedAttendee(item)}
              />
            )}
            empty={
              <EmptyState
                icon="people"
                title={t('grading.emptyTitle')}
                message={t('grading.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
      {editedBelt && (
        <Sheet
          visible
          title={editedAttendee.display_name}
          onClose={closeSheet}
          footer={<Button label={t('ui:done')} onPress={closeSheet} />}
        >
          <BeltPicker
            belts={listAwardableBelts(system, editedAttendee.belts)}
            currentBelt={findCurrentBelt(system, editedAttendee.belts)}
            value={editedBelt}
            onChange={(belt) => setAwardedBelt(editedAttendee, belt)}
          />
        </Sheet>
      )}
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
