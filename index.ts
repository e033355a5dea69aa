// The database opens while the fonts load and React starts.
import '@/launch/journal';
import '@/launch/loadScreens';
