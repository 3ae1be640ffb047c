export { NewActivityScreen as default } from '@/features/editor/NewActivityScreen';
