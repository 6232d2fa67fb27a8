export { PushBanner } from '@/components/alerts/PushBanner';
