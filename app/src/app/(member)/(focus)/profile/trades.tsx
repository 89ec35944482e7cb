export { TradesEditor as default } from '@/features/profiles/editors/TradesEditor';
