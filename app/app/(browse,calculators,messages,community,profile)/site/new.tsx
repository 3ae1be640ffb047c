export { SiteForm as default } from '@/features/sites/SiteForm';
