import type { CallToolResult } from '@modelcontextprotocol/sdk/types.js';
import type { z } from 'zod';

export interface FakeToolContext {
  /** Aborts when the client cancels the call. */
  signal: AbortSignal;
  reportProgress: (progress: { progress: number; total: number; message: string }) => Promise<void>;
}

export interface FakeTool<Schema extends z.ZodObject = z.ZodObject> {
  name: string;
  description: string;
  inputSchema: Schema;
  runTool(
    input: z.output<Schema>,
    context: FakeToolContext
  ): CallToolResult | Promise<CallToolResult>;
}

/** Infers the input type of `runTool` from `inputSchema`. */
export function defineFakeTool<Schema extends z.ZodObject>(tool: FakeTool<Schema>): FakeTool {
  return tool;
}

export function createTextResult(text: string): CallToolResult {
  return { content: [{ type: 'text', text }] };
}
