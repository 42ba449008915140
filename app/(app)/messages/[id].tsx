export { LinkedMessageScreen as default } from '@/features/chat/conversation/conversation-screens';
