export { RequestedApprovalsScreen as default } from '@/features/approvals/requested-approvals-screen';
