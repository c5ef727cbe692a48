import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Gym } from '../../api/generated';
import { showInfoToast } from '../../services/feedback';
import { getPhoneUrl } from '../../utils/contactUrls';
import { Card, IconTile, ListRow, RowGroup, SectionHeader, Text } from '../ui';

export function GymAboutSection({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation('discover');
  const { description, phone, website } = gym;
  const hasContact = phone !== '' || website !== '';
  if (description === '' && !hasContact) return null;

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showInfoToast(t('profile.linkFailed')));
  }

  return (
    <>
      <SectionHeader title={t('profile.about')} />
      {description !== '' && (
        <Card>
          <Text>{description}</Text>
        </Card>
      )}
      {hasContact && (
        <RowGroup>
          {phone !== '' && (
            <ListRow
              role="link"
              leading={<IconTile icon="call" tone="success" />}
              title={t('profile.call')}
              subtitle={phone}
              onPress={() => openLink(getPhoneUrl(phone))}
            />
          )}
          {website !== '' && (
            <ListRow
              role="link"
              leading={<IconTile icon="globe" />}
              title={t('profile.website')}
              subtitle={website.replace(/^https?:\/\//, '')}
              onPress={() => openLink(website)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
