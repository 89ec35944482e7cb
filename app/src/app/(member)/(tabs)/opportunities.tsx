export { OpportunitiesScreen as default } from '@/features/opportunities/OpportunitiesScreen';
