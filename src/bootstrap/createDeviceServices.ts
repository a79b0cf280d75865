import { createExpoSqlExecutor } from '../db/createExpoSqlExecutor';
import { createDatabase } from '../db/database';
import { createDeviceDateTimePicker } from '../services/dateTimePicker';
import { createDeviceNetworkStatus } from '../services/networkStatus';
import type { Services } from '../usecases/services';
import { createCoreServices } from './createCoreServices';

export function createDeviceServices(): Services {
  const coreServices = createCoreServices();
  return {
    ...coreServices,
    database: createDatabase(createExpoSqlExecutor('tessera.db')),
    dateTimePicker: createDeviceDateTimePicker(coreServices.locale),
    networkStatus: createDeviceNetworkStatus(),
  };
}
