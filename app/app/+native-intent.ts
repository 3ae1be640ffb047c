export { redirectSystemPath } from '@/features/accounts/oauth/system-path';
