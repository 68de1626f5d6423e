/** No user has the nil UUID, so the JSON views give this viewer only what any stranger gets. */
export const ANONYMOUS_USER_ID = '00000000-0000-0000-0000-000000000000';
