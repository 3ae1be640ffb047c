export { FileScreen as default } from '@/features/files/FileScreen';
