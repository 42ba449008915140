export { ReviseApprovalScreen as default } from '@/features/approvals/form/approval-form-screens';
