import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useRuntime } from '../session';

export interface MessageDraft {
  text: string;
  photoKeys: string[];
}

export const EMPTY_MESSAGE_DRAFT: MessageDraft = { text: '', photoKeys: [] };

export function getMessageDraftKey(channelId: string): string {
  return `chat:${channelId}`;
}

export function hasDraftContent({ text, photoKeys }: MessageDraft): boolean {
  return text.trim() !== '' || photoKeys.length > 0;
}

/** Like `useState`, for a channel's unsent text and photos, which survive a restart. */
export function useMessageDraft(channelId: string): [MessageDraft, Dispatch<SetStateAction<MessageDraft>>] {
  const { drafts } = useRuntime();
  const draftKey = getMessageDraftKey(channelId);
  const [draft, setDraft] = useState(() => drafts.get<MessageDraft>(draftKey) ?? EMPTY_MESSAGE_DRAFT);

  useEffect(() => {
    if (hasDraftContent(draft)) drafts.set(draftKey, draft);
    else drafts.remove(draftKey);
  }, [drafts, draftKey, draft]);

  return [draft, setDraft];
}
