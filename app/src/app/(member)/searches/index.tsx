export { SavedSearchesScreen as default } from '@/features/saved/SavedSearchesScreen';
