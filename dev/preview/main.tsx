/** The preview's entry point: the same `App` as on the phone, with browser stand-ins for the device. */
import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { deviceStandIns } from './standIns/device';
import { documentStandIns } from './standIns/documents';
import { mapStandIns } from './standIns/maps';
import { passkeyStandIns } from './standIns/passkeys';
import { pushStandIns } from './standIns/push';

const platform = {
  ...deviceStandIns,
  ...documentStandIns,
  ...mapStandIns,
  ...passkeyStandIns,
  ...pushStandIns,
};

createRoot(document.getElementById('root')!).render(<App platform={platform} />);
