export { ChatScreen as default } from '@/features/chat/list/chat-screen';
