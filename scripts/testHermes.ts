// Usage: npm run test:hermes [filter]
import { runSmokeTests } from './hermes/runSmokeTests';

void runSmokeTests(process.argv[2]);
