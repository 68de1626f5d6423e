import type {
  AudienceSize,
  FeedItem,
  Message,
  MessageInput,
  PagedList,
  PageQuery,
} from '@unfurl/contract';
import type { HttpClient } from './httpClient';

export function fetchFeed(
  api: HttpClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<PagedList<FeedItem>> {
  return api.get('/feed', { query: { cursor }, signal });
}

export function fetchMessages(
  api: HttpClient,
  query: { authorId: string } & Partial<PageQuery>,
  signal: AbortSignal,
): Promise<PagedList<Message>> {
  return api.get('/messages', { query, signal });
}

export function fetchAudienceSize(
  api: HttpClient,
  eventId: string | null,
  signal: AbortSignal,
): Promise<AudienceSize> {
  return api.get('/messages/audience', { query: { eventId }, signal });
}

export function postMessage(
  api: HttpClient,
  input: MessageInput,
  idempotencyKey: string,
): Promise<Message> {
  return api.post('/messages', input, { idempotencyKey });
}

export function deleteMessage(api: HttpClient, messageId: string): Promise<void> {
  return api.delete(`/messages/${messageId}`);
}
