export const MEDICAL_NOTICE =
  'Lullbeat is not a medical device and does not diagnose, treat or monitor health. Follow safe-sleep guidance.';

export const PENDING_PURCHASE_MESSAGE =
  'Your purchase is waiting for approval. It takes effect as soon as it goes through.';

export const LOG_UNREADABLE_MESSAGE = 'The sleep log couldn’t be read.';
