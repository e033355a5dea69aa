// Installs Expo's loader for `import()`.
import 'expo';
import '@/launch/journal';

// A script of their own, so that the database's worker starts while they load.
void import('@/launch/screens');
