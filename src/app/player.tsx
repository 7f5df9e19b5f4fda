export { PlayerScreen as default } from '@/components/listen/PlayerScreen';
