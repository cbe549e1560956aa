import { writeFileSync } from 'node:fs';

import { collectNotices, NOTICE_FILE_PATH } from './licenses/collectNotices';

writeFileSync(NOTICE_FILE_PATH, `${JSON.stringify(collectNotices(), null, 2)}\n`);
