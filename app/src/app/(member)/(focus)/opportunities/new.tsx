export { NewOpportunityScreen as default } from '@/features/opportunities/OpportunityEditor';
