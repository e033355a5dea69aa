import '@/launch/start';
