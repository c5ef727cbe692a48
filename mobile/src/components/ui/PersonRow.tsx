import type { ReactNode } from 'react';

import { Avatar } from './Avatar';
import { ListRow, type ListRowProps } from './ListRow';

interface PersonRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  person: { display_name: string; photo_url?: string };
}

export function PersonRow({ person, ...rowProps }: PersonRowProps): ReactNode {
  const { display_name: name, photo_url: photoUrl } = person;
  return (
    <ListRow {...rowProps} title={name} leading={<Avatar name={name} photoUrl={photoUrl} />} />
  );
}
