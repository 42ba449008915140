export { NewApprovalScreen as default } from '@/features/approvals/form/approval-form-screens';
