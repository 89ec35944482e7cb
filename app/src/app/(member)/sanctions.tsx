export { SanctionsScreen as default } from '@/features/moderation/SanctionsScreen';
