import { createSession, findOrCreateUser } from '../../server/src/features/auth/sessions.ts';
import type { DevContext } from '../devContext.ts';
import { getSampleEmail } from './createPeople.ts';
import type { SamplePerson } from './people.ts';

/** Returns a link that opens the preview with a new, ordinary session of this person's. */
export async function createSampleLink(
  context: DevContext,
  appUrl: string,
  person: SamplePerson,
): Promise<string> {
  const userId = await findOrCreateUser(context, getSampleEmail(person.name));
  const { token } = await createSession(context, userId);
  return `${appUrl}/#token=${token}`;
}
