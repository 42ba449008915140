export { MembersScreen as default } from '@/features/chat/members/members-screen';
