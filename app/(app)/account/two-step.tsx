export { MfaScreen as default } from '@/features/account/mfa/mfa-screen';
