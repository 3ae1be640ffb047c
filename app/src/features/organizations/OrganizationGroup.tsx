import { organizationPath, type OrganizationCard } from '@dive/core/organizations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Pill, PillRow, Row, SectionLabel, ShowMore } from '@/components';
import type { Paged } from '@/lib/api';
import { joinFacts } from '@/lib/join-facts';

/** Organizations in one card under a label. With none, it takes no room. */
export function OrganizationGroup({
  label,
  paged,
}: {
  label: string;
  paged: Paged<OrganizationCard>;
}): ReactNode {
  const { t } = useTranslation();
  if (paged.items.length === 0) return null;
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Card>
        {paged.items.map(({ id, name, logoUrl, placeName, memberCount, role, invitedAs }) => (
          <Row
            key={id}
            leading={<Avatar name={name} imageUrl={logoUrl} />}
            title={name}
            caption={joinFacts(
              role && t(`organizations.roles.${role}`),
              placeName,
              t('organizations.memberCount', { count: memberCount }),
            )}
            onPress={() => router.push(organizationPath(id))}
          >
            {invitedAs && (
              <PillRow>
                <Pill tone="amber" icon="mail" label={t(`organizations.invitedAs.${invitedAs}`)} />
              </PillRow>
            )}
          </Row>
        ))}
        <ShowMore query={paged.query} />
      </Card>
    </>
  );
}
