// Installs Expo's loader for `import()`.
import 'expo';

import { connectAhead } from '@/services/repository/sqlite/connect.web';

// This small script starts the database's worker, which then loads while the rest of the app does.
connectAhead();
void import('./app');
