import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { getAvailableCount } from '../../utils/sessions';
import { Button, Sheet } from '../ui';
import { BookableMemberList } from './BookableMemberList';

/** Opens the member search, or the session's form when no spot is free. */
export function BookMemberButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      {getAvailableCount(session) > 0 ? (
        <Button
          icon="person-add-outline"
          label={t('bookMember.title')}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Button
          variant="outline"
          icon="add"
          label={t('bookMember.addSpots')}
          onPress={() => navigation.navigate('EditSession', { session })}
        />
      )}
      <Sheet layout="list" visible={isOpen} title={t('bookMember.title')} onClose={closeSheet}>
        <BookableMemberList session={session} onBooked={closeSheet} />
      </Sheet>
    </>
  );
}
