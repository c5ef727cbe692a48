import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../api/generated';
import type { Tone } from '../../theme';
import { StatusPill } from '../ui';

export const ROLE_TONES: Record<Role, Tone> = { student: 'blue', trainer: 'teal', admin: 'purple' };

export function RolePill({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation('gyms');
  return <StatusPill tone={ROLE_TONES[role]} label={t(`roles.${role}`)} />;
}
