export { ApprovalDetailScreen as default } from '@/features/approvals/detail/approval-detail-screen';
