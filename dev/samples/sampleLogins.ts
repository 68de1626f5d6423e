import type { SessionGrant } from '@unfurl/contract';
import { createSession, findOrCreateUser } from '../../server/src/features/auth/sessions.ts';
import type { DevContext } from '../devContext.ts';
import { getSampleEmail } from './createPeople.ts';
import type { SamplePerson } from './people.ts';

/** Opens an ordinary session for a sample person, without a code. */
export async function createSampleSession(
  context: DevContext,
  person: SamplePerson,
): Promise<SessionGrant> {
  return createSession(context, await findOrCreateUser(context, getSampleEmail(person.name)));
}
