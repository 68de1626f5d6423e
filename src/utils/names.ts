import type { PersonSummary } from '@unfurl/contract';

type NamedPerson = Pick<PersonSummary, 'displayName'>;

/** `teacher` is null after the teacher deleted their account. */
export function formatTeacherName(teacher: NamedPerson | null): string {
  return teacher ? teacher.displayName || 'Teacher' : 'Former teacher';
}

/** `displayName` is empty until Onboarding is complete; `person` is null for a deleted account. */
export function formatPersonName(person: NamedPerson | null): string {
  return person ? person.displayName || 'Student' : 'Former student';
}

/** Returns the first letters of the first and last words of `name`, or '' when it has no letters. */
export function getInitials(name: string): string {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
