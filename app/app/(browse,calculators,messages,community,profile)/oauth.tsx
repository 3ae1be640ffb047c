export { OAuthReturnScreen as default } from '@/features/accounts/oauth/OAuthReturnScreen';
