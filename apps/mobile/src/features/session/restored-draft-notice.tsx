import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactNode } from 'react';
import { defineStrings, useStrings } from '../../i18n';
import { Notice } from '../../ui';

const draftStrings = defineStrings(
  'draft',
  { restored: 'These are your unsaved changes from earlier.', discard: 'Discard them' },
  { restored: 'Estos son los cambios que no guardaste.', discard: 'Descartarlos' },
);

interface RestoredDraftNoticeProps {
  isRestored: boolean;
  onDiscard: () => void;
}

/** Says that a form opened with a stored draft, until the member discards it. */
export function RestoredDraftNotice({ isRestored, onDiscard }: RestoredDraftNoticeProps): ReactNode {
  const t = useStrings(draftStrings);
  const [isDiscarded, setIsDiscarded] = useState(false);

  function discardDraft(): void {
    onDiscard();
    setIsDiscarded(true);
  }

  if (!isRestored || isDiscarded) return null;
  return (
    <Notice
      tone="neutral"
      icon={FilePen}
      message={t('restored')}
      action={{ label: t('discard'), onPress: discardDraft }}
    />
  );
}
