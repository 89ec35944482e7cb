export { DecisionScreen as default } from '@/features/moderation/DecisionScreen';
