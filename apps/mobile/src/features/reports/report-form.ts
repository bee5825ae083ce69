import type { SystemClock } from '@car-wash/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useFormState, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { commonStrings, useStrings } from '../../i18n';
import { goBack, useFeedback, type HeaderAction } from '../../ui';
import { useCurrentSite, type DraftForm } from '../session';
import { reportStrings } from './strings';

export function createPastInstantSchema(systemClock: SystemClock): z.ZodString {
  return z.string().refine((instant) => instant <= systemClock.getNow(), { error: 'time_in_future' });
}

/** A member with one site sees no site field, so that site replaces one that a draft holds from earlier. */
export function useSiteIdSchema(): z.ZodType<string, string> {
  const { site, activeSites } = useCurrentSite();
  return z
    .string()
    .overwrite((siteId) => (activeSites.length === 1 ? site.id : siteId))
    .refine((siteId) => activeSites.some(({ id }) => id === siteId), { error: 'required' });
}

/** Returns the header action that discards the draft of `form` and leaves, or undefined without a draft. */
export function useDiscardDraftAction<Values extends FieldValues, Output>(
  form: DraftForm<Values, Output>,
): HeaderAction | undefined {
  const t = useStrings(reportStrings);
  const tCommon = useStrings(commonStrings);
  const { confirm } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });

  async function discardDraft(): Promise<void> {
    const confirmation = { title: t('discardTitle'), message: t('discardMessage'), confirmLabel: tCommon('discard') };
    if (!(await confirm({ ...confirmation, isDestructive: true }))) return;
    form.discardDraft();
    goBack();
  }

  return isDirty || form.isRestored ? { icon: Trash, label: t('discardDraft'), onPress: discardDraft } : undefined;
}
