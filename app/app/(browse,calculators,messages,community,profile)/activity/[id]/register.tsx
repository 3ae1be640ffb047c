export { RegisterScreen as default } from '@/features/registrations/RegisterScreen';
