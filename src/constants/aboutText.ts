import type {ArticleSection} from '../types/article';
import {MEDICAL_NOTICE} from './messages';

export const ABOUT_SECTIONS: ArticleSection[] = [
  {
    heading: 'Safe sleep',
    paragraphs: [
      'Put your baby to sleep on their back, on a firm, flat surface, in an empty crib.',
      'Keep the phone and its cable out of the crib and far away from your baby, and play sounds at a low volume.',
    ],
  },
  {
    heading: 'Not a medical device',
    paragraphs: [
      MEDICAL_NOTICE,
      'Cry detection is not a baby monitor. It can miss a cry or react to other sounds, and it never alerts you.',
    ],
  },
  {
    heading: 'What stays on your phone',
    paragraphs: [
      'Your settings and sleep log stay on this phone and are left out of cloud backups. To take the log to a new phone, export it in Settings.',
      'Nothing the microphone hears is recorded, and Lullbeat keeps no heart-rate history. There is no account, no ads and no tracking.',
    ],
  },
];
