export { EditSiteScreen as default } from '@/features/sites/EditSiteScreen';
