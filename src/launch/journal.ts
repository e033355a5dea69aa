import { openJournal } from '@/application/startup';
import { installServices } from '@/services';
import { createDeviceServices } from '@/services/deviceServices';

installServices(createDeviceServices());
void openJournal();
