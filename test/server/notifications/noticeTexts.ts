import { expect } from 'vitest';

/** Returns the bodies of the user's pushes, then mails, whose title starts with `prefix`. */
export function listNoticeTexts(user, prefix) {
  return [
    ...user.server
      .getPushesTo(user)
      .filter(push => push.title.startsWith(prefix))
      .map(push => push.body),
    ...user.server
      .getMailsTo(user)
      .filter(mail => mail.subject.startsWith(prefix))
      .map(mail => mail.text),
  ];
}

export function expectPushAndMail(user, prefix, pattern) {
  expect(listNoticeTexts(user, prefix)).toEqual([
    expect.stringMatching(pattern),
    expect.stringMatching(pattern),
  ]);
}
