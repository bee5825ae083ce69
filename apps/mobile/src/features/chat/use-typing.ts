import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../../device/context';
import { useRuntime } from '../session';

const TYPING_FRAME_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns a function to call on each keystroke. It sends one frame per `TYPING_FRAME_INTERVAL_MS`. */
export function useTypingSender(channelId: string): () => void {
  const { socket } = useRuntime();
  const { system } = useDevice();
  const lastSentAtRef = useRef(-Infinity);

  return () => {
    const uptimeMs = system.getUptimeMilliseconds();
    if (uptimeMs - lastSentAtRef.current < TYPING_FRAME_INTERVAL_MS) return;
    lastSentAtRef.current = uptimeMs;
    socket.send({ type: 'typing', channelId });
  };
}

/** Returns the ids of the other members who are typing in the channel. */
export function useTypingMemberIds(channelId: string): string[] {
  const { socket, memberId: ownId } = useRuntime();
  const [typingMemberIds, setTypingMemberIds] = useState<string[]>([]);

  useEffect(() => {
    const timersByMemberId = new Map<string, ReturnType<typeof setTimeout>>();

    function setIsTyping(memberId: string, isTyping: boolean): void {
      clearTimeout(timersByMemberId.get(memberId));
      if (isTyping) timersByMemberId.set(memberId, setTimeout(setIsTyping, TYPING_TIMEOUT_MS, memberId, false));
      else timersByMemberId.delete(memberId);
      setTypingMemberIds([...timersByMemberId.keys()]);
    }

    const unsubscribe = socket.subscribe((frame) => {
      if (!('channelId' in frame) || frame.channelId !== channelId) return;
      if (frame.type === 'typing' && frame.memberId !== ownId) setIsTyping(frame.memberId, true);
      if (frame.type === 'message.new') setIsTyping(frame.message.author.id, false);
    });
    return () => {
      unsubscribe();
      timersByMemberId.forEach((timer) => clearTimeout(timer));
    };
  }, [socket, ownId, channelId]);

  return typingMemberIds;
}
