export { ManageOpportunitiesScreen as default } from '@/features/opportunities/ManageOpportunitiesScreen';
