import { type ErrorCode, Refusal, Unreachable } from '@online-classes/contract';
import { useCallback } from 'react';
import { catalogue, useStrings } from './catalogue';

export const errorStrings = catalogue({
  en: {
    unreachable: 'You are offline. Connect, then try again.',
    unknown: 'Something went wrong. Try again.',

    invalid_input: 'Something in this could not be accepted. Check it and try again.',
    not_signed_in: 'Your sign-in has ended. Sign in again.',
    sign_in_rejected: 'Google’s sign-in could not be confirmed.',
    no_access: 'No access. This is not shared with you, or it has been removed.',
    wrong_origin: 'Open the app at the institute’s own address and try again.',
    no_such_endpoint: 'This version of the app is out of date. Update it and try again.',
    too_large: 'This is too large to send.',
    too_many_guesses: 'Too many codes were tried. Wait for an hour, then try again.',
    server_error: 'The server had a problem. Try again in a moment.',
    sign_in_unavailable: 'Google could not be reached to confirm your sign-in.',

    institute_not_set: 'Fill in Institute Settings first, since every receipt carries them.',
    plan_already_given: 'This student already has this plan. Add a concession on the invoice instead.',
    more_than_balance: 'This is more than is owed.',
    more_than_paid: 'This is more than has been paid.',
    already_recorded:
      'Your earlier try was recorded, with a different amount. Close this and check the ledger.',
    invoice_has_payments:
      'Money has been paid on this invoice. Refund it first, or give a concession for the rest.',
    not_reversible: 'This cannot be reversed. Record a refund or a new entry instead.',
    reverse_later_entry_first: 'A later entry depends on this one. Reverse that first.',
    nothing_to_pay: 'There is nothing left to pay online.',
    payments_not_configured: 'Please pay at the institute’s office.',
    gateway_unavailable: 'The payment service did not answer. Try again in a moment.',
    bad_signature: 'The payment service’s message could not be confirmed.',

    last_admin: 'The institute needs an admin. Make someone else an admin first.',
    unknown_claim_code: 'This code is wrong, used or too old. Ask the institute for a new one.',
    account_in_use: 'This Google account is already in use here. Sign in with another one to use the code.',
    roster_has_no_names: 'No column in this file is headed “Name”, “Student name” or “First name”.',
    roster_too_long: 'A roster can have 25,000 rows at most. Split the file.',
    no_slips_needed: 'Nobody needs a slip: everyone has signed in, or will be recognised by e-mail.',
    no_such_days: 'None of the chosen weekdays falls between these dates.',
    unknown_code: 'No student has this code. It is shown in the student’s Profile.',
    link_roles_changed: 'These two are no longer a parent and a student.',
    thread_read_only: 'This chat is closed to new messages.',
    unknown_push_service: 'This browser cannot get alerts while it is closed.',

    file_empty: 'This file is empty. Choose another.',
    file_too_large: 'This file is too large. Choose a smaller one.',
    file_wrong_type: 'This type of file cannot be used here, whatever its name says. Choose another.',
    file_not_utf8:
      'This file’s letters cannot be read safely. Save it as UTF-8 (in Excel: “CSV UTF-8”) or as .xlsx.',
    file_not_a_table:
      'This is not a CSV or .xlsx file. Open it in Excel and save it as .xlsx, with no password.',
    file_quote_not_closed: 'A quotation mark in this file is opened and never closed.',
    file_unpacks_too_large: 'This file unpacks to more than 150 MB, which is too large to read.',
    file_damaged: 'This file is cut off or damaged. Save or download it again.',
    image_too_many_pixels:
      'This picture has too many pixels: the limit is 120 megapixels. Use a smaller one.',
    file_not_uploaded: 'A file did not reach the server. Add it again.',
    too_many_uploads: 'Too many files were uploaded today and not sent. Try again tomorrow.',
    upload_failed: 'The file could not be sent, even after three more tries.',
    device_full: 'This device has no room for the file. Free some space and try again.',

    name_taken: 'This name is already in use.',
    batch_archived: 'This batch is archived. Restore it first.',
    course_archived: 'This course is archived. Restore it first.',
    course_has_batches: 'Archive this course’s batches first.',
    not_a_teacher: 'This person is not a teacher.',
    not_in_batch: 'One of these students is no longer in the batch.',

    assignment_has_submissions: 'Students have handed in work, so this assignment cannot be deleted.',
    already_graded:
      'Your earlier work has been graded, so it cannot be replaced. Ask your teacher to return it.',
    submission_changed: 'The student has just submitted again. Look at the new pages first.',
    marks_above_maximum: 'Marks given cannot be above the maximum marks.',
    doubt_unanswered: 'Answer this doubt before you close it.',

    class_in_past: 'This time has passed. Choose a later one.',
    class_not_scheduled: 'This class has already started, or it was cancelled.',
    class_not_live: 'This class is not live.',
    class_not_over: 'This class has not ended yet.',
    hand_not_raised: 'This hand has been lowered.',
    removed_from_class: 'The teacher has removed you from this class.',
    media_not_configured:
      'No media server is set up, so classes cannot go live. Ask the person who runs the institute’s server.',
    media_unavailable: 'The media server did not answer. Try again in a moment.',

    exam_not_open: 'This test has not opened yet.',
    exam_closed: 'This test has closed.',
    closes_in_past: 'This time has passed. Choose a later one.',
    exam_has_attempts:
      'A student has started this test, so it cannot be deleted, and its questions, batch and timing are fixed.',
    exam_still_running: 'Someone can still be writing this test. Close it first.',
    exam_released: 'The results are out, so this test cannot be opened again.',
    edited_elsewhere:
      'Someone else changed this test while you were editing. Open it again and discard your changes to see theirs.',
    attempt_closed: 'Your attempt has ended.',
    attempt_submitted: 'The test had already been submitted from another device.',
    attempt_in_progress: 'This test has not been submitted yet.',
    late_delivery_used: 'This device had already sent its answers after the time ran out.',
    formula_invalid: 'A formula will not draw. Correct it in the question that is now open.',
    paper_wrong_type:
      'This kind of file cannot be read. Save it as .docx, .xlsx, CSV or text, with no password.',
    paper_has_no_questions:
      'No questions were found. Number them 1, 2, 3 and label their options (A), (B), (C).',
    paper_columns_missing: 'No column headed “Question” was found. The Excel template shows the headings.',
    paper_too_long: 'This paper is too long to read. Split it into smaller files.',
    marks_columns_missing: 'No rows were found under a Marks column with a Roll No, Code or Name column.',
    marks_columns_ambiguous: 'Several columns could hold the marks. Head the right one “Marks obtained”.',
    held_in_future: 'Marks can be entered only for a test that has been held.',
    results_not_released: 'The answers will be shown once your teacher releases the results.',
  } satisfies Record<ErrorCode | 'unreachable' | 'unknown', string>,
});

/** Turns anything that was thrown into a sentence for the user. */
export function useErrorText() {
  const t = useStrings(errorStrings);
  return useCallback(
    (error: unknown) => {
      // A newer server may know a code that this version of the app does not.
      if (error instanceof Refusal && error.code in t) return t[error.code];
      return error instanceof Unreachable ? t.unreachable : t.unknown;
    },
    [t],
  );
}
