import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInviteCodes } from '../../api/inviteCodes';
import { getPaginationProps } from '../../api/pagination';
import { InviteCodeCard } from '../../components/inviteCodes/InviteCodeCard';
import { NewInviteCodeForm } from '../../components/inviteCodes/NewInviteCodeForm';
import { CardListSkeleton } from '../../components/query/CardListSkeleton';
import { getAccessibleData, QueryState } from '../../components/query/QueryState';
import { Button, EmptyState, List, Screen, Sheet } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function InviteCodesScreen({ route }: RootScreenProps<'InviteCodes'>): ReactNode {
  const { gymId, opensForm = false } = route.params;
  const { t } = useTranslation('manage');
  const query = useInviteCodes(gymId);
  const [isSheetOpen, setIsSheetOpen] = useState(opensForm);
  const closeSheet = () => setIsSheetOpen(false);
  const hasInviteCodes = Boolean(getAccessibleData(query)?.length);
  const addAction = { label: t('codes.new'), onPress: () => setIsSheetOpen(true) };

  return (
    <Screen
      layout="list"
      title={t('codes.title')}
      footer={hasInviteCodes && <Button icon="add" {...addAction} />}
    >
      <QueryState query={query} skeleton={<CardListSkeleton />}>
        {(inviteCodes) => (
          <List
            {...getPaginationProps(query)}
            variant="cards"
            data={inviteCodes}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <InviteCodeCard inviteCode={item} />}
            empty={
              <EmptyState
                icon="key"
                tone="teal"
                title={t('codes.emptyTitle')}
                message={t('codes.emptyMessage')}
                action={addAction}
              />
            }
          />
        )}
      </QueryState>
      <Sheet
        visible={isSheetOpen}
        title={t('codes.form.title')}
        message={t('codes.form.message')}
        onClose={closeSheet}
      >
        <NewInviteCodeForm gymId={gymId} onCreated={closeSheet} />
      </Sheet>
    </Screen>
  );
}
