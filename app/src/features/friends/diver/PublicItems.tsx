import type { PublicProfile } from '@dive/core/friends';
import { SPOKEN_LANGUAGE_NAMES, type Interest, type SpokenLanguage } from '@dive/core/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Pill, PillRow, Row, SectionLabel } from '@/components';
import { formatDay, today } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';

function Group({ label, children }: { label: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Card>{children}</Card>
    </>
  );
}

export function PublicCards({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <Group label={t('friends.profile.certifications')}>
      {profile.certifications.map(({ id, level, agency, rank, issuedOn }) => (
        <Row
          key={id}
          icon="award"
          title={level}
          caption={joinFacts(
            agency,
            rank ? null : t('friends.profile.specialty'),
            issuedOn?.slice(0, 4),
          )}
        />
      ))}
    </Group>
  );
}

export function PublicDetails({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const { languages, interests, equipment, documents } = profile;
  return (
    <>
      {languages.length + interests.length > 0 && (
        <>
          <SectionLabel>{t('friends.profile.about')}</SectionLabel>
          <Card>
            <PillRow>
              {interests.map((name) => (
                <Pill key={name} label={t(`profile.interests.${name as Interest}`)} />
              ))}
              {languages.map((code) => (
                <Pill
                  key={code}
                  tone="muted"
                  icon="globe"
                  label={SPOKEN_LANGUAGE_NAMES[code as SpokenLanguage]}
                />
              ))}
            </PillRow>
          </Card>
        </>
      )}
      <Group label={t('friends.profile.equipment')}>
        {equipment.map(({ id, name, kind, lastServiceOn }) => (
          <Row
            key={id}
            icon="tool"
            title={name}
            caption={joinFacts(
              t(`profile.equipmentKinds.${kind}`),
              lastServiceOn && t('friends.profile.serviced', { date: formatDay(lastServiceOn) }),
            )}
          />
        ))}
      </Group>
      <Group label={t('friends.profile.documents')}>
        {documents.map(({ id, kind, expiresOn }) => {
          const hasExpired = expiresOn !== null && expiresOn < today();
          const wording = hasExpired ? 'friends.profile.expired' : 'friends.profile.validUntil';
          return (
            <Row
              key={id}
              icon="file-text"
              tone={hasExpired ? 'amber' : 'accent'}
              title={t(`profile.documentKinds.${kind}`)}
              caption={expiresOn ? t(wording, { date: formatDay(expiresOn) }) : undefined}
            />
          );
        })}
      </Group>
    </>
  );
}
