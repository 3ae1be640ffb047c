export { BestMixScreen as default } from '@/features/gas/BestMixScreen';
