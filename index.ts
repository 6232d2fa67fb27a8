import '@/components/start/start';
