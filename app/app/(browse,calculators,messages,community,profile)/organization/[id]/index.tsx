export { OrganizationScreen as default } from '@/features/organizations/OrganizationScreen';
