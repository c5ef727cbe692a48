import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInviteCodes } from '../../api/inviteCodes';
import { getPaginationProps } from '../../api/pagination';
import { InviteCodeCard } from '../../components/inviteCodes/InviteCodeCard';
import { NewInviteCodeForm } from '../../components/inviteCodes/NewInviteCodeForm';
import { QueryState } from '../../components/query/QueryState';
import {
  Button,
  EmptyState,
  List,
  Screen,
  Sheet,
  Skeleton,
  SkeletonCards,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

const skeleton = (
  <Skeleton>
    <SkeletonCards count={2} />
  </Skeleton>
);

export function InviteCodesScreen({ route }: RootScreenProps<'InviteCodes'>): ReactNode {
  const { gymId, opensForm = false } = route.params;
  const { t } = useTranslation('manage');
  const query = useInviteCodes(gymId);
  const [isSheetOpen, setIsSheetOpen] = useState(opensForm);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <Screen
      layout="list"
      title={t('codes.title')}
      footer={<Button icon="add" label={t('codes.new')} onPress={() => setIsSheetOpen(true)} />}
    >
      <QueryState query={query} skeleton={skeleton}>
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
