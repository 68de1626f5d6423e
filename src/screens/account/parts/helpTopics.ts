import { CANCELLATION_NOTICE_HOURS, HOLD_MINUTES } from '@unfurl/contract';

export interface HelpEntry {
  question: string;
  answer: string;
}

export const HELP_TOPICS: { title: string; entries: HelpEntry[] }[] = [
  {
    title: 'Booking',
    entries: [
      {
        question: 'Does Unfurl charge a fee?',
        answer: 'No. You pay exactly the price that the teacher lists, and it goes to them.',
      },
      {
        question: 'How long is my place held?',
        answer: `For ${HOLD_MINUTES} minutes while you pay. If you leave the payment page, open the event again to continue or to release your place. Money that arrives after the hold has ended is refunded automatically.`,
      },
      {
        question: 'Where is the link or address?',
        answer:
          'On the event, once your booking is confirmed. Events in your Schedule also open without a connection.',
      },
    ],
  },
  {
    title: 'Cancelling and refunds',
    entries: [
      {
        question: 'Can I cancel a booking?',
        answer: `Yes, from the event, while the start is more than ${CANCELLATION_NOTICE_HOURS} hours away. You get back everything you paid.`,
      },
      {
        question: 'What if an event is moved or cancelled?',
        answer:
          'We tell you by notification and e-mail. A cancelled event is refunded in full. If the time or place changes after you book, you can cancel for a full refund right up to the start.',
      },
      {
        question: 'When will my refund arrive?',
        answer:
          'It goes back to the card you paid with, and your bank may take several days to show it. The event shows its progress. If it fails, the teacher can try again or repay you another way.',
      },
    ],
  },
  {
    title: 'Teaching',
    entries: [
      {
        question: 'How do I get paid?',
        answer:
          'Turn on teacher mode, then connect payouts. Students pay straight into your payout account. Free events need no payout account.',
      },
      {
        question: 'What does it cost to teach?',
        answer:
          'Unfurl takes nothing. The payment service takes its card fee from each payment, and keeps that fee when a booking is refunded.',
      },
    ],
  },
  {
    title: 'Safety and privacy',
    entries: [
      {
        question: 'Who can see my details?',
        answer:
          'Teachers see your name and photo when you follow them or book. Teacher profiles and published events are public. No other user sees your e-mail address or home area.',
      },
      {
        question: 'How do I report or block someone?',
        answer:
          'Open the menu at the top of their profile, event or message. We don’t tell them who reported or blocked them.',
      },
    ],
  },
];
