export { AdminScreen as default } from '@/features/organizations/AdminScreen';
