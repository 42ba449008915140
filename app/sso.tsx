export { SsoReturnScreen as default } from '@/features/sign-in/sso-return-screen';
