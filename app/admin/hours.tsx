export { HoursEditor as default } from '@/components/courtAdmin/HoursEditor';
