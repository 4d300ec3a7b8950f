// What the app says about its own failures. The server words its refusals itself.
export const ERROR_WORDING = {
  unreachable: 'Plinth can’t be reached. Check your connection and try again.',
  signed_out: 'This device is no longer signed in to its account.',
  file_missing: 'This photo is no longer on your device. Choose it again.',
  storage_full: 'Plinth couldn’t save to this device. Free up some space and try again.',
  upload_refused: 'The photo could not be uploaded. Try again in a little while.',
  unexpected: 'Something went wrong. Please try again.',
};

// Advice for a result that failed, by its error code.
export const FAILURE_ADVICE = {
  no_subject: 'No product was found. Try another photo, or mark the product in this one.',
  subject_changed:
    'The product didn’t match your photo, so this image was withheld. Retry, or mark the product.',
  bad_photo: 'The photo could not be read. Try another photo.',
  timed_out: 'This took longer than two minutes. A retry usually works.',
  generator_refused: 'The image model declined this photo. Retry, or try another photo.',
  other: 'Something went wrong on our side. A retry usually works.',
};
