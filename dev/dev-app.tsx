import { Root } from '@stickleaf/mobile/root';
import { createServices } from '@stickleaf/mobile/src/application/create-services';
import type { ReactNode } from 'react';
import { DevControls } from './controls/dev-controls';
import { PhoneFrame } from './phone-frame';
import { browserDevice } from './stand-ins/browser-device';

const services = createServices(browserDevice);

export function DevApp(): ReactNode {
  return (
    <PhoneFrame aside={<DevControls services={services} />}>
      <Root services={services} />
    </PhoneFrame>
  );
}
