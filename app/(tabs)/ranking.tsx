export { LadderScreen as default } from '@/components/ranking/LadderScreen';
