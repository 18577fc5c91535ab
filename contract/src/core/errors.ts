import * as z from 'zod';

/** Every way that the API says no, with its HTTP status. Codes are stable; the app words them. */
export const errorStatus = {
  invalid_input: 400,
  not_signed_in: 401,
  sign_in_rejected: 401,
  no_access: 403,
  wrong_origin: 403,
  no_such_endpoint: 404,
  too_large: 413,
  too_many_guesses: 429,
  too_many_requests: 429,
  server_error: 500,
  not_ready: 503,
  storage_unavailable: 503,
  storage_full: 507,
  sign_in_unavailable: 503,

  institute_not_set: 409,
  plan_already_given: 409,
  more_than_balance: 422,
  more_than_paid: 422,
  already_recorded: 409,
  invoice_has_payments: 409,
  not_reversible: 409,
  reverse_later_entry_first: 409,
  nothing_to_pay: 409,
  payments_not_configured: 409,
  gateway_unavailable: 503,
  bad_signature: 400,

  last_admin: 409,
  account_disabled: 403,
  deletion_not_requested: 409,
  unknown_code: 422,
  unknown_claim_code: 422,
  account_in_use: 403,
  roster_has_no_names: 422,
  roster_too_long: 413,
  no_slips_needed: 409,
  no_such_days: 422,
  link_roles_changed: 409,
  thread_read_only: 409,
  unknown_push_service: 422,

  file_empty: 422,
  file_too_large: 413,
  file_wrong_type: 422,
  file_damaged: 422,
  file_not_utf8: 422,
  file_not_a_table: 422,
  file_quote_not_closed: 422,
  file_unpacks_too_large: 413,
  image_too_many_pixels: 422,
  file_not_uploaded: 409,
  too_many_uploads: 409,
  // The app raises these two itself, so that they are kept and worded like any other refusal.
  upload_failed: 422,
  device_full: 422,

  name_taken: 409,
  batch_archived: 409,
  course_archived: 409,
  course_has_batches: 409,
  not_a_teacher: 422,
  not_in_batch: 422,

  assignment_has_submissions: 409,
  already_graded: 409,
  submission_changed: 409,
  marks_above_maximum: 422,
  doubt_unanswered: 409,

  class_in_past: 422,
  class_not_scheduled: 409,
  class_not_live: 409,
  class_not_over: 409,
  hand_not_raised: 409,
  removed_from_class: 403,
  media_not_configured: 409,
  media_unavailable: 503,

  exam_not_open: 409,
  exam_closed: 409,
  closes_in_past: 422,
  exam_has_attempts: 409,
  exam_still_running: 409,
  exam_released: 409,
  edited_elsewhere: 409,
  attempt_closed: 409,
  attempt_submitted: 409,
  attempt_in_progress: 409,
  late_delivery_used: 409,
  results_not_released: 409,
  formula_invalid: 422,
  paper_wrong_type: 422,
  paper_has_no_questions: 422,
  paper_columns_missing: 422,
  paper_too_long: 413,
  marks_columns_missing: 422,
  marks_columns_ambiguous: 422,
  held_in_future: 422,
} as const;

export type ErrorCode = keyof typeof errorStatus;

export const ErrorReply = z.object({
  code: z.string(),
  problems: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type ErrorReply = z.infer<typeof ErrorReply>;

/** The server understood and said no. Handlers throw it, and the client throws it again. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, options: ErrorOptions & { status?: number } = {}) {
    super(code, options);
    this.name = 'Refusal';
    this.code = code;
    this.status = options.status ?? errorStatus[code];
  }
}

/** Our server did not answer, so the request may or may not have been carried out. */
export class Unreachable extends Error {
  override name = 'Unreachable';
}

export const isRefusal = (error: unknown, code: ErrorCode) => error instanceof Refusal && error.code === code;
