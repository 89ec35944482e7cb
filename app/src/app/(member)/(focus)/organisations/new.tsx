export { NewOrganisationScreen as default } from '@/features/organisations/OrganisationEditor';
