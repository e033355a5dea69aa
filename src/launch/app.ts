import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { openJournal } from '@/application/startup';
import { installServices } from '@/services';
import { createDeviceServices } from '@/services/deviceServices';

import { App } from '../../App';
import './firstScreen';

void preventAutoHideAsync();
installServices(createDeviceServices());
// The database opens while the fonts load and React starts.
void openJournal();
registerRootComponent(App);
