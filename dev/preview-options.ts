import { z } from 'zod';

const previewOptionsSchema = z.object({
  fixture: z.enum(['sample']).optional(),
  fault: z
    .enum([
      'storage',
      'undecryptable',
      'write',
      'audio',
      'dialler',
      'share',
      'unconfirmed-share',
      'render',
    ])
    .optional(),
  notifications: z.enum(['granted', 'denied']).default('granted'),
  /** Without this parameter, a simulated prompt asks for the result. */
  authentication: z.enum(['success', 'failure', 'unavailable']).optional(),
  /** Without this parameter, the region comes from the browser's language. */
  region: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = Object.fromEntries(new URLSearchParams(queryString));
  const result = previewOptionsSchema.safeParse(parameters);
  if (!result.success) {
    throw new Error(`invalid query parameter\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
