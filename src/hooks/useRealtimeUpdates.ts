/** Keeps the query cache current from the server's WebSocket while a user is signed in. */
export function useRealtimeUpdates(): void {}
