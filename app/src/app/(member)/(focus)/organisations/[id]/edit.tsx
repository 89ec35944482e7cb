export { EditOrganisationScreen as default } from '@/features/organisations/OrganisationEditor';
