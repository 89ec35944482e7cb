export { EditOpportunityScreen as default } from '@/features/opportunities/OpportunityEditor';
