/**
 * Every error that the app can meet: its HTTP status and its English message. The app shows these
 * same messages in English, and translates them by code.
 */
export const ERRORS = {
  invalid_body: [422, 'The request must be a JSON object.'],
  field_required: [422, 'The {{field}} is required.'],
  field_invalid: [422, 'The {{field}} must be {{expected}}.'],
  field_too_short: [422, 'The {{field}} needs at least {{min}} characters.'],
  field_too_long: [422, 'The {{field}} can have at most {{max}} characters.'],
  field_out_of_range: [422, 'The {{field}} must be a whole number from {{min}} to {{max}}.'],
  field_too_many: [422, 'The {{field}} can hold at most {{max}} items.'],
  email_invalid: [422, 'Enter an email address, such as name@example.com.'],
  range_too_long: [422, 'A date range can cover at most {{max}} days.'],

  reason_required: [422, 'Give a reason for declining.'],
  reason_too_short: [422, 'The reason needs at least {{min}} characters.'],
  reason_too_long: [422, 'The reason can have at most {{max}} characters.'],
  photo_required: [422, 'Add at least one photo.'],

  amount_unreadable: [422, 'Type the amount in figures, such as 25.50.'],
  amount_ambiguous: [
    422,
    'That could mean two amounts. Write it with its cents, such as 1000.00 or 1.00.',
  ],

  amount_out_of_range: [422, 'The amount must be from 0.01 to 1,000.00.'],
  too_many_photos: [422, 'Add at most {{max}} photos.'],
  note_locked: [422, 'A note can be changed only in its first 15 minutes.'],
  day_in_past: [422, 'That day has passed.'],
  day_has_jobs: [422, 'You have jobs that day.'],
  photo_not_jpeg: [422, 'The photo must be a JPEG file.'],
  photo_unreadable: [422, 'The picture is damaged or incomplete.'],
  photo_too_many_pixels: [422, 'The picture can have at most {{max}} megapixels.'],
  photo_too_large: [413, 'The photo can be at most 15 MB.'],
  access_hidden: [404, 'Access details show only while the job is accepted or in progress.'],
  feature_disabled: [404, 'Your company has not turned this on for you.'],
  ticket_closed: [409, 'The office closed this ticket.'],
  ticket_changed: [409, 'The office changed this ticket’s status in the meantime.'],
  id_taken: [422, 'Another record already has this id.'],

  job_reassigned: [409, 'The office gave this job to someone else.'],
  job_cancelled: [409, 'The office cancelled this job.'],
  job_changed: [409, 'The office changed this job.'],
  status_conflict: [409, 'The office already has another status for this job.'],

  no_account: [404, 'No account found — ask your company.'],
  sign_in_failed: [422, 'That sign-in has expired. Try again.'],
  unauthenticated: [401, 'Your session has ended. Sign in again.'],
  membership_revoked: [403, 'You no longer work for this company.'],

  key_reused: [422, 'This id was already used for another request.'],
  not_found: [404, 'The office has no such record for you.'],
  app_too_old: [426, 'This app is too old for the server. Update the app.'],
  bad_request: [400, 'The request could not be read.'],
  body_too_large: [413, 'The request is too large.'],
  too_many_requests: [429, 'Too many attempts. Wait a few minutes and try again.'],
  server_error: [500, 'The server had a problem. Try again.'],
  unavailable: [503, 'The server cannot save anything right now. Try again.'],
};
