export { EditActivityScreen as default } from '@/features/editor/EditActivityScreen';
