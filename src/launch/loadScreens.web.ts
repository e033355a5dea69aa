// Installs Expo's loader for `import()`.
import 'expo';

// The screens are a script of their own, so that the database's worker starts while it loads.
void import('./screens');
