export { NewSiteScreen as default } from '@/features/sites/NewSiteScreen';
