import {Platform} from 'react-native';

export const MEDICAL_NOTICE =
  'Lullbeat is not a medical device and does not diagnose, treat or monitor health. Follow safe-sleep guidance.';

export const PENDING_PURCHASE_MESSAGE =
  'Your purchase is waiting for approval. It takes effect as soon as it goes through.';

export const LOG_UNREADABLE_MESSAGE = 'The sleep log couldn’t be read.';

export const HEART_SOURCE_MESSAGE =
  Platform.OS === 'ios'
    ? 'Lullbeat on Apple Watch reads your heart rate through Apple Health while it is open.'
    : 'Lullbeat on Wear OS reads your heart rate once you start it there.';
