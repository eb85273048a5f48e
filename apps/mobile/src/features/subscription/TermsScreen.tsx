import { FREE_CHART_DAY_COUNT, FREE_WEEK_COUNT, PROGRAM_WEEK_COUNT } from '@plinth/domain';

import { STORE_ACCOUNT_NAME, STORE_NAME } from '../../lib/billing/labels';
import { type LegalDocument, LegalDocumentView } from './components/LegalDocumentView';

const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary: `Plinth guides practice. It is not medical care. Premium is optional, and renews until you cancel it in ${STORE_NAME}.`,
  sections: [
    {
      title: 'Not a medical device',
      paragraphs: [
        'Plinth does not diagnose or treat anything, and cannot promise a result. Start on your clinician’s advice, and follow it wherever it differs from the app.',
        'Stop and see a professional about pain, bleeding or anything that worries you. Nobody monitors what you enter.',
      ],
    },
    {
      title: 'What is free',
      paragraphs: [
        `The screening, week ${FREE_WEEK_COUNT} with its release sessions, every lesson, pain logging, all safety advice, your whole history and charts of the last ${FREE_CHART_DAY_COUNT} days.`,
      ],
    },
    {
      title: 'What Premium adds',
      paragraphs: [
        `Weeks ${FREE_WEEK_COUNT + 1} to ${PROGRAM_WEEK_COUNT}, full charts, the PDF report and CSV export. You still earn each week by practising. Paying does not skip one.`,
      ],
    },
    {
      title: 'Trial, payment and renewal',
      paragraphs: [
        `Premium is a monthly or annual subscription, charged to your ${STORE_ACCOUNT_NAME} at the price shown before you confirm. It renews automatically for the same period until you cancel.`,
        'The store decides who can have a free trial. With one, you are first charged when it ends. Without one, you are charged when you confirm.',
      ],
    },
    {
      title: 'Cancelling and refunds',
      paragraphs: [
        'In Settings, choose Manage subscription. Cancel at least 24 hours before the trial or the current period ends to avoid the next charge. You keep Premium for the time you have paid for.',
        `Deleting the app or its data does not cancel a subscription. Refunds are requested through ${STORE_NAME}.`,
      ],
    },
    {
      title: 'When Premium ends',
      paragraphs: [
        `Nothing is deleted. You return to week ${FREE_WEEK_COUNT}, and renewing takes you back to the week you had earned.`,
        'If Plinth cannot reach the store, Premium keeps working for 7 days past the last date the store confirmed.',
      ],
    },
    {
      title: 'On a new phone',
      paragraphs: [
        `Restore purchases brings Premium back on a phone that uses the same ${STORE_ACCOUNT_NAME}. It does not bring back your history, which exists only on this phone.`,
      ],
    },
    {
      title: 'Your rights',
      paragraphs: [
        `Plinth is licensed for your personal use under the standard terms of ${STORE_NAME}. Nothing here limits your rights under consumer law.`,
      ],
    },
  ],
};

export function TermsScreen() {
  return <LegalDocumentView {...TERMS} />;
}
