import type { NotificationKind, NotificationTarget } from '@unfurl/contract';
import type { Infrastructure } from '../../context.ts';
import type { MailContent } from '../../mail/composeMail.ts';

export interface PushContent {
  title: string;
  body: string;
  target: NotificationTarget;
}

export type MailBody = Omit<MailContent, 'to'>;

/**
 * One thing that users are told. `Source` holds the ids that its jobs carry. The text is rendered
 * at delivery, and a renderer returns null when the notice no longer applies.
 */
export interface Notice<Source> {
  name: string;
  /** The preference that mutes the push. Without one, the push is always sent. */
  preference?: NotificationKind;
  /** A broadcast goes to all followers, and yields to the pushes about bookings. */
  isBroadcast?: boolean;
  renderPush(context: Infrastructure, source: Source): Promise<PushContent | null>;
  renderMail?(context: Infrastructure, source: Source, userId: string): Promise<MailBody | null>;
}
