/** Waits for the dev server, seeds the demo congregation unless it is there, and prints the test logins. */
import { setTimeout as sleep } from 'node:timers/promises';

import { generateDemoCongregation } from '../src/features/demo/demoCongregation';
import { congregationCode, logins } from './logins.json';
import { seedCongregation } from './seed';

const API_URL = 'http://127.0.0.1:8000';
const STARTUP_TIMEOUT_MS = 60_000;

async function waitForServer(): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${API_URL}/ready`).catch(() => undefined))) {
    if (Date.now() > deadline) {
      throw new Error(`${API_URL} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(250);
  }
}

async function seedDevDatabase(): Promise<void> {
  await waitForServer();
  await seedCongregation(API_URL, { tables: generateDemoCongregation().tables, congregationCode });
  console.log(`Preview: http://localhost:5173\nCongregation code: ${congregationCode}`);
  console.table(logins);
  console.log("The admin's current 6-digit code: npm run totp");
}

void seedDevDatabase();
