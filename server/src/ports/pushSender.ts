export interface PushSender {
  send(userIds: string[], title: string, body: string, data: Record<string, string>): Promise<void>;
}
