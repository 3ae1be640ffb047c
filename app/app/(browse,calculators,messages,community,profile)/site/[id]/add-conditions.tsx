export { ConditionScreen as default } from '@/features/sites/ConditionScreen';
