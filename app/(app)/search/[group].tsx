export { SearchGroupScreen as default } from '@/features/search/search-group-screen';
