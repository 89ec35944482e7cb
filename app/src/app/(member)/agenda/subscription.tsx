export { SubscriptionScreen as default } from '@/features/hiring/SubscriptionScreen';
