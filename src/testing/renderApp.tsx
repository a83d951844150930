import { render } from '@testing-library/react-native';

import * as client from '../api/client';
import { App } from '../App';
import { DemoServer } from '../features/demo/DemoServer';
import { createFakePlatform } from './fakes';
import { flushUpdates, getTestCongregation } from './renderScreen';
import { type ResponseStubs, stubResponses } from './stubResponses';

/** Launches the whole app as a fresh installation. Whoever signs in syncs as the demo's admin. */
export async function renderApp(stubs: ResponseStubs = {}) {
  const congregation = getTestCongregation();
  const api = new DemoServer(congregation).createClient(congregation.elderId);
  jest.spyOn(client, 'createHttpClient').mockReturnValue({ ...api, ...stubResponses(stubs)(api) });
  const platform = createFakePlatform();
  render(<App platform={platform} />);
  await flushUpdates();
  await flushUpdates();
  return { platform };
}
