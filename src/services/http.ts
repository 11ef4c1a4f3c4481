export interface HttpRequest {
  method: 'GET' | 'HEAD';
  url: string;
  headers: Record<string, string>;
  /** Aborts the request and its body. */
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  getHeader(name: string): string | null;
  /** Returns the next bytes of the body as they arrive, or null at its end. Rejects if the link drops. */
  readBody(): Promise<Uint8Array | null>;
}

export interface Http {
  /** Sends no cookies and follows no redirect. Rejects if no response arrives. */
  send(request: HttpRequest): Promise<HttpResponse>;
}
