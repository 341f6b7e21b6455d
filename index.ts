import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/platform/device/createDeviceServices';
import { excludeDerivedDataFromBackup } from '@/platform/device/excludeDerivedDataFromBackup';
import { registerWidgetTask } from '@/platform/device/registerWidgetTask';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
registerWidgetTask();
excludeDerivedDataFromBackup();
