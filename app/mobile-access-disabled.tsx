export { MobileAccessDisabledScreen as default } from '@/features/sign-in/mobile-access-disabled-screen';
