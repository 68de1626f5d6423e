import type { Response } from 'express';

/** JSON that PostgreSQL serialised. A route sends it without parsing it. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export function sendJson(response: Response, status: number, value: unknown): void {
  response.statusCode = status;
  response.setHeader('content-type', 'application/json; charset=utf-8');
  response.end(value instanceof JsonText ? value.text : JSON.stringify(value));
}
