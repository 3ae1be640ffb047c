import { activityRoutes } from '@dive/core/activities';
import { organizationRoutes, type Member, type Organization } from '@dive/core/organizations';
import { registrationRoutes } from '@dive/core/registrations';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { unlessGone, usePagedQuery, useRouteQuery, type Paged } from '@/lib/api';

const FRESH_MS = 10_000;

/** Every reply that can change with an organization's profile or with someone's role in it. */
export const ORGANIZATION_READS = [
  ...Object.values(organizationRoutes).filter(({ method }) => method === 'get'),
  activityRoutes.get,
  registrationRoutes.mine,
];

export interface OrganizationProps {
  organization: Organization;
}

/** The organization that the screen's address names. */
export function useOrganization(): {
  id: string;
  query: UseQueryResult<Organization>;
  organization?: Organization;
} {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRouteQuery(
    organizationRoutes.get,
    { params: { id } },
    { offline: true, staleTime: 0 },
  );
  return { id, query, organization: unlessGone(query) };
}

/** Kept fresh while its screen is in front, since no push tells an owner of an invitation's answer. */
export function useTeamList(list: 'representatives' | 'invitations', id: string): Paged<Member> {
  return usePagedQuery(
    organizationRoutes[list],
    { params: { id }, query: {} },
    { enabled: useIsFocused(), staleTime: 0, refetchInterval: FRESH_MS },
  );
}
