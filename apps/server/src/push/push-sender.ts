/** The most messages that one `sendMessages` call takes, so that a retry repeats no delivered message. */
export const PUSH_BATCH_SIZE = 100;

export interface PushPayload {
  refType: string;
  refId: string;
  title: string;
}

export interface PushMessage {
  pushToken: string;
  payload: PushPayload;
}

export interface PushFailure {
  status: 'failed';
  reason: 'token_invalid' | 'rate_limited' | 'refused';
  /** The push service's own code, for the log. */
  errorCode: string;
}

export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

/** Both methods reject when the request as a whole fails. */
export interface PushSender {
  /** Returns one ticket per message, in the order of `messages`. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Returns receipts by id. A receipt that is not ready is absent. */
  getReceipts(receiptIds: string[]): Promise<Record<string, PushReceipt>>;
}
