export { LinkScreen as default } from '@/features/accounts/LinkScreen';
