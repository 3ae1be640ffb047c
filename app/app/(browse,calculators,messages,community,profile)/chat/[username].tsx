export { ChatScreen as default } from '@/features/messages/ChatScreen';
