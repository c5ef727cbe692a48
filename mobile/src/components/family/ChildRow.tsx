import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildProfile } from '../../api/generated';
import { getMembershipsQueryOptions } from '../../api/memberships';
import { useLiveQuery } from '../../api/realtime/liveQuery';
import { joinDetails } from '../../utils/joinDetails';
import { isActiveMembership } from '../../utils/memberships';
import { Avatar, ListRow } from '../ui';

interface ChildRowProps {
  child: ChildProfile;
  onPress: () => void;
}

export function ChildRow({ child, onPress }: ChildRowProps): ReactNode {
  const { t } = useTranslation('family');
  const { data: memberships } = useLiveQuery(getMembershipsQueryOptions(child.id));
  const gymNames = memberships?.filter(isActiveMembership).map(({ gym }) => gym.name);

  return (
    <ListRow
      title={child.display_name}
      subtitle={gymNames && (joinDetails(...gymNames) || t('noGym'))}
      leading={<Avatar name={child.display_name} photoUrl={child.photo_url} size={48} />}
      onPress={onPress}
    />
  );
}
