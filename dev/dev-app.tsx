import { Root } from '@stickleaf/mobile/root';
import { createServices } from '@stickleaf/mobile/src/application/create-services';
import { showProblem } from '@stickleaf/mobile/src/shared/feedback/feedback';
import { useOneAtATime } from '@stickleaf/mobile/src/shared/use-one-at-a-time';
import type { ReactNode } from 'react';
import { DevControls } from './controls/dev-controls';
import { PhoneFrame } from './phone-frame';
import { addSampleMonth } from './sample/add-sample-month';
import { browserDevice } from './stand-ins/browser-device';

const services = createServices(browserDevice);

const addSample = (): Promise<void> =>
  addSampleMonth(services).then(
    () => location.reload(),
    (error: unknown) => showProblem('The sample month is unfinished', String(error)),
  );

export function DevApp(): ReactNode {
  const [runAlone, adding] = useOneAtATime();
  const controls = <DevControls adding={adding} onAddSample={() => void runAlone(addSample)} />;
  // The reload that ends the adding would lose any draft begun meanwhile.
  return (
    <PhoneFrame inert={adding} aside={controls}>
      <Root services={services} />
    </PhoneFrame>
  );
}
