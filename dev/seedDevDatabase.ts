/** Waits for the dev server, seeds the demo congregation unless it is there, and prints the test logins. */
import { generateDemoCongregation } from '../src/features/demo/demoCongregation';
import { congregationCode, logins } from './logins.json';
import { waitForServer } from './processes';
import { seedCongregation } from './seed';

const API_URL = 'http://127.0.0.1:8000';

async function seedDevDatabase(): Promise<void> {
  await waitForServer(API_URL);
  await seedCongregation(API_URL, { tables: generateDemoCongregation().tables, congregationCode });
  console.log(`Preview: http://localhost:5173\nCongregation code: ${congregationCode}`);
  console.table(logins);
  console.log("The admin's current 6-digit code: npm run totp");
}

void seedDevDatabase();
