export { MembersScreen as default } from '@/features/organizations/MembersScreen';
