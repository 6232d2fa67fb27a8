import '@/components/app/start';
