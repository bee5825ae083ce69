export interface PushPayload {
  refType: string;
  refId: string;
  title: string;
}

export interface PushMessage {
  pushToken: string;
  payload: PushPayload;
}

export interface PushSender {
  sendMessages(messages: PushMessage[]): Promise<void>;
}
