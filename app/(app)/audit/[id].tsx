export { AuditEntryScreen as default } from '@/features/audit/audit-entry-screen';
