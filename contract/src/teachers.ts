import * as yup from 'yup';
import { createEnumListField, createIdField, createTextField } from './fields.ts';
import { latitudeField, longitudeField } from './geo.ts';
import { YOGA_STYLES, type YogaStyle } from './styles.ts';
import type { PersonSummary } from './users.ts';

export const MAX_BIO_LENGTH = 600;
export const MAX_TEACHER_STYLES = 8;

export type PayoutStatus = 'none' | 'pending' | 'active' | 'rejected';

interface TeacherDetails {
  bio: string;
  styles: YogaStyle[];
  primaryCity: string;
  primaryLat: number;
  primaryLng: number;
  followerCount: number;
}

/** A teacher's view of their own profile. */
export interface TeacherProfile extends TeacherDetails {
  userId: string;
  payoutAccountId: string | null;
  payoutStatus: PayoutStatus;
}

/** Another user's view of a teacher. `id` is the teacher's user id. */
export interface Teacher extends PersonSummary, TeacherDetails {
  following: boolean;
  /** Whether the viewer has blocked this teacher. */
  blocked: boolean;
  /** Present in a search around a point. */
  distanceKm?: number | null;
}

export const teacherProfileSchema = yup.object({
  bio: createTextField({ noun: 'a bio', max: MAX_BIO_LENGTH, multiline: true }).default(''),
  styles: createEnumListField(YOGA_STYLES)
    .min(1, 'Choose at least one style')
    .max(MAX_TEACHER_STYLES, `Choose at most ${MAX_TEACHER_STYLES} styles`)
    .required('Choose at least one style'),
  primaryCity: createTextField({ noun: 'a city', max: 200 }).required('Choose where you teach'),
  primaryLat: latitudeField.required('Choose where you teach'),
  primaryLng: longitudeField.required('Choose where you teach'),
});

export type TeacherProfileInput = yup.InferType<typeof teacherProfileSchema>;

export const followSchema = yup.object({ teacherId: createIdField().required('Choose a teacher') });
