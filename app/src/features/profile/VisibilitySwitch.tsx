import type { Page } from '@dive/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch, Text } from '@/components';
import { call, routeKey } from '@/lib/api';
import { ALL_ITEMS, useVisibility, type ItemRoutes } from './queries';

interface SwitchProps {
  name: string;
  isPublic: boolean;
  onChange(isPublic: boolean): void;
}

export function VisibilitySwitch({ name, isPublic, onChange }: SwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 min-w-12 items-center justify-center gap-1">
      <Switch label={t('profile.showItem', { name })} value={isPublic} onChange={onChange} />
      <Text variant="caption">{t(isPublic ? 'profile.public' : 'profile.private')}</Text>
    </View>
  );
}

interface Item {
  id: string;
  public: boolean;
}

export function ItemSwitch({
  routes,
  item,
  name,
}: {
  routes: ItemRoutes;
  item: Item;
  name: string;
}): ReactNode {
  const { id } = item;
  const visibility = useVisibility<Page<Item>>(
    routeKey(routes.list, ALL_ITEMS),
    (page, isPublic) => ({
      ...page,
      items: page.items.map((other) => (other.id === id ? { ...other, public: isPublic } : other)),
    }),
    (isPublic) => call(routes.update, { params: { id }, body: { public: isPublic } }),
  );
  return <VisibilitySwitch name={name} isPublic={item.public} onChange={visibility.run} />;
}
