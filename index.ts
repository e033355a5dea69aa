import '@/launch';
