export { NewChannelScreen as default } from '@/features/chat/members/new-channel-screen';
