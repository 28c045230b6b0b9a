import { factoryReset } from '../fakes/device';
import { FAKES } from '../fakes/modules';
import { installTimers } from '../fakes/timers';

for (const [name, fake] of Object.entries(FAKES)) jest.doMock(name, fake);
jest.requireActual('react-native-gesture-handler/jestSetup');

// Replies from the real server arrive in real time, outside React's `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

installTimers();
factoryReset();
beforeEach(factoryReset);
