export { AvailabilityScreen as default } from '@/features/availability/AvailabilityScreen';
