export { ApprovalsScreen as default } from '@/features/approvals/queue/approvals-screen';
