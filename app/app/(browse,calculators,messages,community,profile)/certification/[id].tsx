export { CertificationScreen as default } from '@/features/profile/forms/CertificationScreen';
