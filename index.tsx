import { createDeviceServices } from './src/bootstrap/createDeviceServices';
import { registerApp } from './src/bootstrap/registerApp';

registerApp(createDeviceServices());
