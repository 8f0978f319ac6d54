import type {ArticleSection} from '../types/article';
import {HEART_SOURCE_MESSAGE, MEDICAL_NOTICE} from './messages';

export const TERMS_SECTIONS: ArticleSection[] = [
  {
    heading: 'Your license',
    paragraphs: [
      'Buying Lullbeat lets you use it, for yourself and your family, on the devices that share your store account. The standard license terms of the store where you bought it also apply.',
    ],
  },
  {
    heading: 'Lifetime and Monthly',
    paragraphs: [
      'Lifetime is one payment, and it does not renew.',
      'Monthly is charged to your store account when you subscribe. It renews each month at the price shown, unless you cancel at least 24 hours before the month ends. You can cancel in your store’s subscription settings, and you keep access until the paid month is over.',
      'There is no free trial. The store handles payments and refunds.',
    ],
  },
  {
    heading: 'Using Lullbeat offline',
    paragraphs: [
      'Everything works offline. Lullbeat checks your purchase with the store when it can, and asks you to reconnect if it could not for 7 days. You can always export or erase your sleep log, even without a purchase.',
    ],
  },
  {
    heading: 'Your baby’s care',
    paragraphs: [
      MEDICAL_NOTICE,
      'Lullbeat does not replace an adult’s care. Sound can stop because of a call, an empty battery or a fault, and cry detection can miss a cry or react to other sounds.',
    ],
  },
  {
    heading: 'Warranty',
    paragraphs: [
      'Lullbeat is provided as it is, to the extent that the law allows. Nothing here limits your rights as a consumer.',
    ],
  },
];

export const PRIVACY_SECTIONS: ArticleSection[] = [
  {
    heading: 'We collect nothing',
    paragraphs: [
      'Lullbeat has no account, no ads, no tracking and no server. We receive no data about you or your baby.',
    ],
  },
  {
    heading: 'Settings and sleep log',
    paragraphs: [
      'They are stored on this phone and left out of cloud backups. Your widgets and your watch are told what is playing and whether your baby is asleep, so that they can show it.',
      'The log leaves the phone only as a file that you export. You can erase it in Settings, and deleting the app deletes it.',
    ],
  },
  {
    heading: 'Microphone',
    paragraphs: [
      'If you turn on cry detection, the microphone is open from when you turn Lullbeat on until it turns off, also in the background and with the screen locked. Sound is analyzed on this phone, a second at a time, and is never recorded, saved or sent.',
    ],
  },
  {
    heading: 'Heart rate',
    paragraphs: [
      HEART_SOURCE_MESSAGE,
      'While you measure on your watch, your heart rate goes to your phone to set the tempo. Lullbeat keeps no heart-rate history and saves no workout. Your watch’s own health app may keep the readings that its sensor takes.',
      'Lullbeat sends a reading only while the watch is connected to the phone. If the direct link drops at that moment, the watch’s own system may relay it, encrypted, over the internet.',
    ],
  },
  {
    heading: 'Purchases',
    paragraphs: [
      'The store handles your payment and receipt under its own privacy policy. Lullbeat learns only what you own.',
    ],
  },
];
