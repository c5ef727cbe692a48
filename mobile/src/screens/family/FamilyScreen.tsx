import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CHILD_COUNT, useChildProfiles } from '../../api/family';
import { ChildRow } from '../../components/family/ChildRow';
import { QueryState } from '../../components/query/QueryState';
import { Button, EmptyState, RowGroup, Screen, Text } from '../../components/ui';
import { useRequireVerifiedEmail } from '../../hooks/useRequireVerifiedEmail';
import type { RootScreenProps } from '../../navigation/types';

export function FamilyScreen({ navigation }: RootScreenProps<'Family'>): ReactNode {
  const { t } = useTranslation(['family', 'errors']);
  const query = useChildProfiles();
  const requireVerifiedEmail = useRequireVerifiedEmail();
  const childCount = query.data?.length ?? 0;
  const isAtLimit = childCount >= MAX_CHILD_COUNT;
  const addButton = (
    <Button
      icon="add"
      label={t('add.title')}
      onPress={() => requireVerifiedEmail(() => navigation.navigate('AddChild'))}
    />
  );

  return (
    <Screen
      title={t('title')}
      footer={childCount > 0 && !isAtLimit && addButton}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(children) =>
          children.length === 0 ? (
            <EmptyState icon="people" title={t('empty.title')} message={t('empty.message')}>
              {addButton}
            </EmptyState>
          ) : (
            <>
              <RowGroup>
                {children.map((child) => (
                  <ChildRow
                    key={child.id}
                    child={child}
                    onPress={() => navigation.navigate('ChildProfile', { childId: child.id })}
                  />
                ))}
              </RowGroup>
              <Text variant="caption">
                {isAtLimit ? t('errors:codes.child_limit_reached') : t('switcher.hint')}
              </Text>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
