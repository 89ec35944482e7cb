export { OrganisationScreen as default } from '@/features/organisations/OrganisationScreen';
