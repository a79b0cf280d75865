import '@expo/metro-runtime';
import { registerApp } from '../src/bootstrap/registerApp';
import { createDevServices } from './createDevServices';
import { DevShell } from './panel/DevShell';

const services = createDevServices();

registerApp(services, ({ children }) => <DevShell services={services}>{children}</DevShell>);
