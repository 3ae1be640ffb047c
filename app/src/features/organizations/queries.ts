import { activityRoutes } from '@dive/core/activities';
import { organizationRoutes, type Member, type Organization } from '@dive/core/organizations';
import { registrationRoutes } from '@dive/core/registrations';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { reload, unlessGone, usePagedQuery, useRouteQuery, type Paged } from '@/lib/api';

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

export function useTeamList(list: 'representatives' | 'invitations', id: string): Paged<Member> {
  return usePagedQuery(organizationRoutes[list], { params: { id }, query: {} }, { staleTime: 0 });
}

export function reloadTeams(): void {
  void reload(organizationRoutes.representatives, organizationRoutes.invitations);
}
