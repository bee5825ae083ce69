import type { Language } from '@car-wash/domain';
import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n';
import {
  Button,
  HStack,
  IconButton,
  Row,
  RowGroup,
  Screen,
  SelectSheet,
  SendingPill,
  Text,
  useFeedback,
} from '../../ui';
import { usePhotoCapture } from '../photos';
import { DeleteDataRow } from '../privacy/delete-data-row';
import { useIsSending, useMembership, useRuntime } from '../session';
import { PROFILE_DETAILS_PARTITION_KEY, PROFILE_PHOTO_PARTITION_KEY, updateProfileCommand } from './commands';
import { MemberCard } from './member-card';
import { PhoneSheet } from './phone-sheet';
import { LANGUAGE_CHOICES, profileStrings } from './strings';
import { useSiteNames } from './use-site-names';

function PhotoActions({ hasPhoto }: { hasPhoto: boolean }): ReactElement {
  const t = useStrings(profileStrings);
  const { outbox } = useRuntime();
  const { confirm } = useFeedback();
  const takePhoto = usePhotoCapture({
    entity: 'profile',
    captureId: 'profile',
    onCaptured: (photoKey) => outbox.enqueue(updateProfileCommand, { photoKey }),
  });

  async function removePhoto(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('removePhotoTitle'),
      message: t('removePhotoMessage'),
      confirmLabel: t('removePhoto'),
      isDestructive: true,
    });
    if (isConfirmed) outbox.enqueue(updateProfileCommand, { photoKey: null });
  }

  return (
    <HStack>
      <Button variant="secondary" size="compact" icon={Camera} label={t('takePhoto')} onPress={takePhoto} />
      {hasPhoto && (
        <IconButton
          icon={Trash}
          label={t('removePhoto')}
          color="danger"
          background="dangerMuted"
          onPress={removePhoto}
        />
      )}
    </HStack>
  );
}

export function ProfileScreen(): ReactElement {
  const t = useStrings(profileStrings);
  const { member } = useMembership();
  const { outbox } = useRuntime();
  const getSiteNames = useSiteNames();
  const isSendingPhoto = useIsSending(PROFILE_PHOTO_PARTITION_KEY);
  const isSendingDetails = useIsSending(PROFILE_DETAILS_PARTITION_KEY);
  const [openSheet, setOpenSheet] = useState<'phone' | 'language' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const languageName = LANGUAGE_CHOICES.find(({ value }) => value === member.language)?.label;

  function selectLanguage(language: Language): void {
    outbox.enqueue(updateProfileCommand, { language });
    closeSheet();
  }

  return (
    <Screen title={t('title')}>
      <MemberCard member={member}>
        <PhotoActions hasPhoto={member.photo !== null} />
        {(isSendingPhoto || isSendingDetails) && <SendingPill />}
      </MemberCard>
      <RowGroup>
        <Row
          icon={Phone}
          title={t('phone')}
          caption={member.phone || t('addPhone')}
          onPress={() => setOpenSheet('phone')}
        />
        <Row icon={Languages} title={t('language')} caption={languageName} onPress={() => setOpenSheet('language')} />
      </RowGroup>
      <RowGroup>
        <Row icon={Mail} iconTone="neutral" title={t('email')} caption={member.email} />
        <Row icon={MapPin} iconTone="neutral" title={t('sites')} caption={getSiteNames(member)} />
      </RowGroup>
      {member.role !== 'owner' && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('managedByOwner')}
        </Text>
      )}
      <DeleteDataRow />
      {openSheet === 'phone' && <PhoneSheet onClose={closeSheet} />}
      {openSheet === 'language' && (
        <SelectSheet
          title={t('language')}
          options={LANGUAGE_CHOICES}
          selectedValues={[member.language]}
          onSelect={selectLanguage}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
