import { certificationRoutes, documentRoutes, equipmentRoutes } from '@dive/core/profile';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, QueryFallback, Row, Text } from '@/components';
import { formatDay, today } from '@/lib/dates';
import { joinFacts } from '@/lib/join-facts';
import { DueBadge } from './DueBadge';
import { useCertifications, useDocuments, useEquipment, type ItemsQuery } from './queries';
import { ItemSwitch } from './VisibilitySwitch';

interface ItemsCardProps<Item> {
  of: 'certifications' | 'documents' | 'equipment';
  query: ItemsQuery<Item>;
  addAt: string;
  children(item: Item): ReactNode;
}

function ItemsCard<Item extends { id: string }>({
  of,
  query,
  addAt,
  children,
}: ItemsCardProps<Item>): ReactNode {
  const { t } = useTranslation();
  const items = query.data?.items;
  const add = (
    <Button
      variant="link"
      icon="plus"
      label={t('common.add')}
      spokenLabel={t(`profile.${of}.add`)}
      onPress={() => router.push(addAt)}
    />
  );
  return (
    <Card title={t(`profile.${of}.title`)} aside={add}>
      {!items && <QueryFallback query={query} />}
      {items?.length === 0 && <Text tone="muted">{t(`profile.${of}.empty`)}</Text>}
      {items?.map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
    </Card>
  );
}

export function CertificationsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemsCard of="certifications" query={useCertifications()} addAt="/certification/new">
      {(card) => (
        <Row
          icon="award"
          title={card.level}
          caption={joinFacts(
            card.agency,
            card.rank && t('profile.rankLevel', { rank: t(`profile.ranks.${card.rank}`) }),
            card.issuedOn?.slice(0, 4),
          )}
          onPress={() => router.push(`/certification/${card.id}`)}
          trailing={<ItemSwitch routes={certificationRoutes} item={card} name={card.level} />}
        />
      )}
    </ItemsCard>
  );
}

export function DocumentsCard(): ReactNode {
  const { t } = useTranslation();
  function validity(expiresOn: string | null): string {
    if (!expiresOn) return t('profile.documents.noExpiry');
    const wording = expiresOn < today() ? 'expiredOn' : 'validUntil';
    return t(`profile.documents.${wording}`, { date: formatDay(expiresOn) });
  }
  return (
    <ItemsCard of="documents" query={useDocuments()} addAt="/document/new">
      {(document) => {
        const name = t(`profile.documentKinds.${document.kind}`);
        return (
          <Row
            icon="file-text"
            title={name}
            caption={validity(document.expiresOn)}
            onPress={() => router.push(`/document/${document.id}`)}
            trailing={<ItemSwitch routes={documentRoutes} item={document} name={name} />}
          >
            <DueBadge of="documents" dueOn={document.expiresOn} />
          </Row>
        );
      }}
    </ItemsCard>
  );
}

export function EquipmentCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemsCard of="equipment" query={useEquipment()} addAt="/equipment/new">
      {(item) => (
        <Row
          icon="tool"
          title={item.name}
          caption={
            item.nextServiceOn
              ? t('profile.equipment.nextService', { date: formatDay(item.nextServiceOn) })
              : t(`profile.equipmentKinds.${item.kind}`)
          }
          onPress={() => router.push(`/equipment/${item.id}`)}
          trailing={<ItemSwitch routes={equipmentRoutes} item={item} name={item.name} />}
        >
          <DueBadge of="equipment" dueOn={item.nextServiceOn} />
        </Row>
      )}
    </ItemsCard>
  );
}
