import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Instructor, Session } from '../../api/generated';
import { useInstructors } from '../../api/members';
import { useUpdateSession } from '../../api/sessionManagement';
import { getErrorMessage } from '../../i18n/errorMessages';
import { showSuccessToast } from '../../services/feedback';
import { QueryState } from '../query/QueryState';
import { Avatar, Banner, Button, RadioRow, RowGroup, Sheet } from '../ui';

interface InstructorSheetProps {
  session: Session;
  visible: boolean;
  onClose: () => void;
}

/** Assigns one session to another trainer or admin of its gym. */
export function InstructorSheet({ session, visible, onClose }: InstructorSheetProps): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const updateMutation = useUpdateSession(session.id);
  const [selected, setSelected] = useState<Instructor>();

  function closeSheet(): void {
    updateMutation.reset();
    setSelected(undefined);
    onClose();
  }

  function assignInstructor({ user_id, display_name }: Instructor): void {
    updateMutation.mutate(
      { instructor_id: user_id },
      {
        onSuccess: () => {
          showSuccessToast(t('instructor.done', { name: display_name }));
          closeSheet();
        },
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={t('instructor.title')}
      message={t('instructor.message')}
      footer={
        <>
          {updateMutation.error && (
            <Banner tone="danger" message={getErrorMessage(updateMutation.error)} />
          )}
          <Button
            label={t('common:actions.save')}
            disabled={!selected}
            pending={updateMutation.isPending}
            onPress={() => selected && assignInstructor(selected)}
          />
        </>
      }
    >
      <InstructorOptions session={session} selected={selected} onSelect={setSelected} />
    </Sheet>
  );
}

interface InstructorOptionsProps {
  session: Session;
  selected: Instructor | undefined;
  onSelect: (instructor: Instructor) => void;
}

function InstructorOptions({ session, selected, onSelect }: InstructorOptionsProps): ReactNode {
  const { t } = useTranslation('templates');
  const query = useInstructors(session.gym_id);

  function renderOption(instructor: Instructor): ReactElement {
    return (
      <RadioRow
        key={instructor.user_id}
        selected={instructor.user_id === selected?.user_id}
        title={instructor.display_name}
        leading={<Avatar name={instructor.display_name} photoUrl={instructor.photo_url} />}
        onPress={() => onSelect(instructor)}
      />
    );
  }

  return (
    <QueryState query={query}>
      {(instructors) => {
        const candidates = instructors.filter(({ user_id }) => user_id !== session.instructor_id);
        if (candidates.length === 0)
          return <Banner tone="neutral" message={t('instructor.none')} />;
        return <RowGroup>{candidates.map(renderOption)}</RowGroup>;
      }}
    </QueryState>
  );
}
