export { ProfileForm as default } from '@/features/organizations/ProfileForm';
