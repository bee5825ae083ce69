import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useFeedback } from './feedback';
import { Row } from './row';

interface ArchiveRowProps {
  label: string;
  question: string;
  /** Names the consequence. */
  message: string;
  onArchive: () => Promise<void>;
}

/** A row that calls `onArchive` after a confirmation. */
export function ArchiveRow({ label, question, message, onArchive }: ArchiveRowProps): ReactElement {
  const { confirm } = useFeedback();

  async function confirmArchive(): Promise<void> {
    const confirmation = { title: question, message, confirmLabel: label, icon: Archive, isDestructive: true };
    if (await confirm(confirmation)) await onArchive();
  }

  return (
    <Row icon={Archive} iconTone="danger" title={label} titleColor="danger" trailing={null} onPress={confirmArchive} />
  );
}
