export { DocumentScreen as default } from '@/features/profile/forms/DocumentScreen';
