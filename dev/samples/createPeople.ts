import { patchUser } from '../../server/src/features/accounts/patchUser.ts';
import { findOrCreateUser } from '../../server/src/features/auth/sessions.ts';
import { connectPayouts } from '../../server/src/features/payments/connectPayouts.ts';
import { storePhoto } from '../../server/src/features/photos/photoStore.ts';
import { requireTeacher } from '../../server/src/features/teachers/requireTeacher.ts';
import { saveTeacherProfile } from '../../server/src/features/teachers/saveTeacherProfile.ts';
import type { DevContext } from '../devContext.ts';
import { SAMPLE_STUDENT, type SamplePerson, type SampleTeacher } from './people.ts';
import { drawPortrait } from './portraits.ts';
import { CITIES } from './venues.ts';

/** Returns `lucia@unfurl.example` for "Lucía López". */
export function getSampleEmail(name: string): string {
  const [firstName = ''] = name.toLowerCase().normalize('NFD').split(' ');
  return `${firstName.replace(/[^a-z]/g, '')}@unfurl.example`;
}

export async function createNamedUser(context: DevContext, displayName: string): Promise<string> {
  const userId = await findOrCreateUser(context, getSampleEmail(displayName));
  await patchUser(context, userId, { displayName });
  return userId;
}

async function createPerson(context: DevContext, person: SamplePerson): Promise<string> {
  const userId = await createNamedUser(context, person.name);
  const photo = await storePhoto(context, userId, await drawPortrait(person), null);
  await patchUser(context, userId, { styles: person.styles, photoUrl: photo.url });
  return userId;
}

export async function createSampleStudent(context: DevContext): Promise<string> {
  const userId = await createPerson(context, SAMPLE_STUDENT);
  const { lat, lng } = CITIES['San Francisco'];
  await patchUser(context, userId, { homeName: 'San Francisco', homeLat: lat, homeLng: lng });
  return userId;
}

export async function createSampleTeacher(
  context: DevContext,
  teacher: SampleTeacher,
): Promise<string> {
  const userId = await createPerson(context, teacher);
  const { bio, styles, city } = teacher;
  const { lat, lng } = CITIES[city];
  await saveTeacherProfile(context.db, userId, {
    bio,
    styles,
    primaryCity: city,
    primaryLat: lat,
    primaryLng: lng,
  });

  await connectPayouts(context, userId);
  const { payoutAccountId } = await requireTeacher(context.db, userId);
  await context.paymentStandIn.setAccountStatus(String(payoutAccountId), 'active');
  return userId;
}
