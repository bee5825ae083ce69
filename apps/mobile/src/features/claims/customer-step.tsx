import { createLocalPhoto, DAMAGE_AREA_LABELS, MIN_CLAIM_PHOTO_COUNT } from '@car-wash/domain';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../../device/context';
import { commonStrings, useLocale, useStrings } from '../../i18n';
import { Button, FormField, Row, RowGroup, Section, SectionHeader, SIZE, TextField, type BoundField } from '../../ui';
import { PhotoThumbnail } from '../photos';
import { InstantField, reportStrings } from '../reports';
import { SiteField } from '../session';
import { claimStrings } from './strings';
import type { ClaimForm } from './use-claim-form';
import { VehicleRow } from './vehicle-row';

function WashTimeField({ value, onChange, ...field }: BoundField<string | null>): ReactElement {
  const t = useStrings(claimStrings);
  const tCommon = useStrings(commonStrings);
  const { systemClock } = useDevice();
  if (value === null) {
    const addTime = (): void => onChange(systemClock.getNow());
    return <Button variant="secondary" size="compact" icon={Clock} label={t('addWashedAt')} onPress={addTime} />;
  }
  return (
    <Section title={t('washedAt')} action={{ label: tCommon('remove'), onPress: () => onChange(null) }}>
      <InstantField {...field} value={value} onChange={onChange} />
    </Section>
  );
}

function DamageRow({ form }: { form: ClaimForm }): ReactElement {
  const t = useStrings(claimStrings);
  const { language } = useLocale();
  const [areas, photos] = useWatch({ control: form.control, name: ['areas', 'photos'] });
  const [firstPhoto] = photos;
  return (
    <Row
      icon={firstPhoto ? undefined : Camera}
      leading={firstPhoto && <PhotoThumbnail photo={createLocalPhoto(firstPhoto.key)} size={SIZE.leading} />}
      title={areas.map((area) => DAMAGE_AREA_LABELS[area][language]).join(', ') || t('noAreas')}
      caption={t('photoCount', { count: photos.length })}
      captionColor={photos.length < MIN_CLAIM_PHOTO_COUNT ? 'warning' : undefined}
      onPress={() => form.setValue('step', 'damage')}
    />
  );
}

export function CustomerStep({ form }: { form: ClaimForm }): ReactElement {
  const t = useStrings(claimStrings);
  const tReport = useStrings(reportStrings);
  return (
    <>
      {/* Autofill is off, because it would offer the member's own name and phone. */}
      <FormField form={form} name="customerName">
        {(field) => (
          <TextField
            {...field}
            label={t('customerName')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('customerPhone')}
          />
        )}
      </FormField>
      <FormField form={form} name="customerPhone">
        {(field) => <TextField {...field} label={t('phone')} isOptional inputMode="tel" autoComplete="off" />}
      </FormField>
      <FormField form={form} name="description">
        {(field) => <TextField {...field} label={tReport('whatHappened')} isOptional multiline />}
      </FormField>
      <FormField form={form} name="washedAt">
        {(field) => <WashTimeField {...field} />}
      </FormField>
      <SectionHeader title={t('review')} />
      <RowGroup>
        <VehicleRow form={form} />
        <DamageRow form={form} />
      </RowGroup>
      <FormField form={form} name="siteId">
        {(field) => <SiteField {...field} />}
      </FormField>
    </>
  );
}
