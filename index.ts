import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/platform/device/createDeviceServices';
import { registerWidgetTask } from '@/platform/device/registerWidgetTask';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
registerWidgetTask();
