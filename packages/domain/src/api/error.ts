export interface ErrorBody {
  /** Stable identifier that the app maps to text in the member's language. */
  code: string;
  /** Technical description for programmers. */
  message: string;
  /** Error codes by input path, such as `{ "items.0.label": "required" }`. */
  fields?: Record<string, string>;
}

/** A request failed. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string> | undefined;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields;
  }
}
