import * as yup from 'yup';
import { createEnumListField, createTextField } from './fields.ts';
import { latitudeField, longitudeField } from './geo.ts';
import { photoUrlField } from './photos.ts';
import { YOGA_STYLES, type YogaStyle } from './styles.ts';
import type { TeacherProfile } from './teachers.ts';

const MAX_DISPLAY_NAME_LENGTH = 60;

/** What other users may know about a person. */
export interface PersonSummary {
  id: string;
  displayName: string;
  photoUrl: string | null;
}

/** The signed-in user's own account. `displayName` is empty until Onboarding is complete. */
export interface User extends PersonSummary {
  email: string;
  homeName: string | null;
  homeLat: number | null;
  homeLng: number | null;
  styles: YogaStyle[];
  isTeacher: boolean;
  /** Null while teacher mode is off. */
  teacher: TeacherProfile | null;
  createdAt: string;
}

/** The body of `PATCH /me`. An omitted field keeps its value. */
export const userPatchSchema = yup.object({
  displayName: createTextField({ noun: 'your name', min: 1, max: MAX_DISPLAY_NAME_LENGTH }),
  styles: createEnumListField(YOGA_STYLES),
  homeName: createTextField({ noun: 'a place', max: 200 }).nullable(),
  homeLat: latitudeField.nullable(),
  homeLng: longitudeField
    .nullable()
    .test(
      'pair',
      'Send homeLat and homeLng together',
      (homeLng, { parent }) => typeof homeLng === typeof parent.homeLat,
    ),
  photoUrl: photoUrlField,
});

export type UserPatch = yup.InferType<typeof userPatchSchema>;
