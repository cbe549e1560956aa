import { z } from 'zod';

import { createTextResult, type FakeTool } from './fakeTool';

/** Tools whose definitions are about 1 KB each, as on a server that wraps a large API. */
export function generateTools(toolCount: number): FakeTool[] {
  return Array.from({ length: toolCount }, (_, index) => ({
    name: `search_collection_${String(index + 1).padStart(3, '0')}`,
    description: `Search the records of collection ${index + 1} by text, owner and label. Returns the matching records with their ids and titles, newest first. Use the cursor of a result to get its next page.`,
    inputSchema: z.object({
      query: z.string().describe('The words to search for in the title and the body of a record'),
      owner: z.string().optional().describe('Only return records that belong to this user name'),
      labels: z.array(z.string()).optional().describe('Only return records with all these labels'),
      state: z.enum(['open', 'closed', 'archived']).optional().describe('The state of the record'),
      cursor: z.string().optional().describe('The cursor that the previous page returned'),
    }),
    runTool: () => createTextResult('No records match'),
  }));
}
