import { findNextUpload, updatePhotoUpload, type PhotoUpload } from '@/db/photos/photo-uploads';
import { RuleError } from '@/domain/changes/rule-error';
import type { ErrorCode } from '@/domain/rows';
import { ApiError, NetworkError } from '@/services/api/errors';
import { getBackoffDelay } from '@/services/sync/retry-loop';
import type { SyncContext } from '@/services/sync/sync-context';

export const MAX_UPLOAD_FAILURES = 5;
const UPLOAD_TIMEOUT_MS = 120_000;
/** An outage can outlast the backoffs, and must not leave a photo waiting for a user who never looks. */
const FAILED_RETRY_DELAY_MS = 15 * 60_000;
/** No backoff is this long, so a longer wait means that the device clock was set back. */
const MAX_WAIT_MS = 60_000;

async function sendPhoto({ api, photoFiles }: SyncContext, upload: PhotoUpload): Promise<void> {
  const file = await photoFiles.findFormPart(upload.id);
  if (file === null) throw new RuleError('invalid_image');
  const body = new FormData();
  body.append('id', upload.id);
  body.append('parent_type', upload.parent_type);
  body.append('parent_id', upload.parent_id);
  body.append('taken_at', upload.taken_at);
  body.append('is_signature', String(upload.is_signature));
  body.append('file', file);
  await api.sendRequest('/photos', {
    method: 'POST',
    body,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    // Parsing fails when a captive portal or a proxy's sign-in page answers 200 in place of the server.
    readBody: (response) => response.json(),
  });
}

/** Rethrows an error that says nothing about this photo: time offline does not count toward its failures. */
function classifyFailure(error: unknown): { errorCode: ErrorCode; isRetryable: boolean } {
  if (error instanceof RuleError) return { errorCode: error.errorCode, isRetryable: false };
  if (error instanceof NetworkError && error.isTimeout)
    return { errorCode: 'service_unavailable', isRetryable: true };
  if (!(error instanceof ApiError) || [401, 429].includes(error.problem.status)) throw error;
  return { errorCode: error.problem.error_code, isRetryable: error.problem.status >= 500 };
}

async function attemptUpload(context: SyncContext, upload: PhotoUpload): Promise<PhotoUpload> {
  try {
    await sendPhoto(context, upload);
    return { ...upload, state: 'sent', error_code: null };
  } catch (error) {
    const { errorCode, isRetryable } = classifyFailure(error);
    const failure_count = upload.failure_count + 1;
    const isPending = isRetryable && failure_count < MAX_UPLOAD_FAILURES;
    const delayMs = isPending ? getBackoffDelay(failure_count) : FAILED_RETRY_DELAY_MS;
    return {
      ...upload,
      state: isPending ? 'pending' : 'failed',
      failure_count,
      error_code: errorCode,
      next_attempt_at: isRetryable
        ? new Date(context.services.getCurrentTime() + delayMs).toISOString()
        : null,
    };
  }
}

/** Uploads the next photo that is due. Resolves to the delay until the next call, or to null when nothing waits. */
export async function uploadNextPhoto(
  context: SyncContext,
  onStart: (photoId: string) => void,
): Promise<number | null> {
  const currentTime = context.services.getCurrentTime();
  const upload = await context.database.read((reader) => findNextUpload(reader, currentTime));
  if (upload === null) return null;
  const waitMs = upload.next_attempt_at ? Date.parse(upload.next_attempt_at) - currentTime : 0;
  if (waitMs > 0 && waitMs <= MAX_WAIT_MS) return waitMs;

  onStart(upload.id);
  const result = await attemptUpload(context, upload);
  await context.database.write((transaction) => updatePhotoUpload(transaction, result));
  return 0;
}
