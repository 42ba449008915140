export { RequestDetailScreen as default } from '@/features/requests/detail/request-detail-screen';
