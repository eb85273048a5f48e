import { Platform } from 'react-native';

import { STORE_NAME } from '../../lib/billing/labels';
import { type LegalDocument, LegalDocumentView } from './components/LegalDocumentView';

const BACKUP_NAME = Platform.OS === 'ios' ? 'iCloud backups' : 'Android backups';

const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  summary:
    'What you enter stays on this phone unless you share it. Plinth has no account, no analytics and no advertising identifier.',
  sections: [
    {
      title: 'What stays on this phone',
      paragraphs: [
        'Your screening answers, sessions, pain logs, notes, read lessons and settings are kept in a database inside the app. Plinth has no server to send them to.',
        `That database is left out of ${BACKUP_NAME}, so a new phone starts empty.`,
      ],
    },
    {
      title: 'What you choose to share',
      paragraphs: [
        'A PDF report or CSV export is made on this phone, and leaves it only when you share it. The person or app you send it to then has their own copy.',
      ],
    },
    {
      title: 'Reminders',
      paragraphs: [
        'Your phone schedules them itself, with no push service. They can appear on your lock screen. Discreet mode makes their wording neutral.',
      ],
    },
    {
      title: 'Crash reports',
      paragraphs: [
        'Plinth uses Firebase Crashlytics, a Google service, to find faults. It receives where in the app’s code a fault happened, a fixed error code, an anonymous install identifier, and details of your device and the app’s version. Some crashes add a technical error message. It can also record that the app was started.',
        'It never receives your answers, sessions, pain logs or notes.',
      ],
    },
    {
      title: 'Payment',
      paragraphs: [
        `Payment is handled by ${STORE_NAME}, under its own privacy policy. The app never sees your name or card details. It keeps only your plan, when it expires and when that was last checked.`,
      ],
    },
    {
      title: 'Deleting your data',
      paragraphs: [
        'Delete all data, in Settings, erases everything you have entered, for good. It does not cancel a subscription or recall files you have shared.',
      ],
    },
  ],
};

export function PrivacyScreen() {
  return <LegalDocumentView {...PRIVACY_POLICY} />;
}
