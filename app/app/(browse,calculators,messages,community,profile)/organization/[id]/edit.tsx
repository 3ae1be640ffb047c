export { EditOrganizationScreen as default } from '@/features/organizations/ProfileForm';
