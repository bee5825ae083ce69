import {
  CAR_DIAGRAM_WIDTH,
  DAMAGE_AREA_LABELS,
  damageAreaSchema,
  type ClaimSubmission,
  type DamageArea,
} from '@car-wash/domain';
import X from 'lucide-react-native/icons/x';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../device/context';
import { commonStrings, useLocale, useStrings } from '../../i18n';
import {
  Button,
  Card,
  FieldError,
  FormField,
  HStack,
  Pill,
  RowGroup,
  Section,
  SelectSheet,
  SIZE,
  SPACING,
  Text,
  TextButton,
  toggleValue,
  Touchable,
  useScrollIntoView,
  type BoundField,
} from '../../ui';
import { PhotoField } from '../photos';
import { reportStrings } from '../reports';
import { CarDiagram } from './car-diagram';
import { claimStrings } from './strings';
import type { ClaimForm } from './use-claim-form';
import { VehicleRow } from './vehicle-row';

const CARD_BORDER_WIDTH = 1;
/** On a narrower screen, the diagram's touch boxes would shrink below the minimum unless it is rotated. */
const MIN_WIDTH_FOR_UNROTATED_DIAGRAM = CAR_DIAGRAM_WIDTH + 2 * (SIZE.screenPadding + CARD_BORDER_WIDTH);

function DamageAreaField({ value: areas, onChange, error, focusRef }: BoundField<DamageArea[]>): ReactElement {
  const t = useStrings(claimStrings);
  const tCommon = useStrings(commonStrings);
  const { language } = useLocale();
  const { system } = useDevice();
  const isRotated = useWindowDimensions().width < MIN_WIDTH_FOR_UNROTATED_DIAGRAM;
  const [isListOpen, setIsListOpen] = useState(false);
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(focusRef, () => ({ focus: () => scrollIntoView(viewRef.current) }), [scrollIntoView]);
  const getLabel = (area: DamageArea): string => DAMAGE_AREA_LABELS[area][language];

  function toggleArea(area: DamageArea): void {
    system.playHaptic('selection');
    onChange(toggleValue(areas, area));
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Card style={styles.card}>
        <View style={styles.diagram}>
          <CarDiagram areas={areas} isRotated={isRotated} onToggleArea={toggleArea} />
        </View>
        <HStack wraps style={styles.areas}>
          {areas.map((area) => (
            <Touchable
              key={area}
              aria-label={t('removeArea', { area: getLabel(area) })}
              hitSlop={{ top: SPACING.md, bottom: SPACING.md }}
              onPress={() => toggleArea(area)}
            >
              <Pill tone="danger" icon={X} label={getLabel(area)} />
            </Touchable>
          ))}
          {error ? <FieldError message={error} /> : null}
          {areas.length === 0 && !error && (
            <Text variant="caption" color="textMuted">
              {t('tapDiagram')}
            </Text>
          )}
        </HStack>
        <HStack>
          <TextButton label={t('chooseFromList')} onPress={() => setIsListOpen(true)} />
        </HStack>
      </Card>
      {isListOpen && (
        <SelectSheet
          title={t('damagedAreas')}
          role="checkbox"
          options={damageAreaSchema.options.map((area) => ({ value: area, label: getLabel(area) }))}
          selectedValues={areas}
          onSelect={toggleArea}
          onClose={() => setIsListOpen(false)}
          footer={<Button label={tCommon('done')} onPress={() => setIsListOpen(false)} />}
        />
      )}
    </View>
  );
}

/** Records when each photo was taken, for the PDF. */
function ClaimPhotoField({ value: photos, onChange, ...field }: BoundField<ClaimSubmission['photos']>): ReactElement {
  const t = useStrings(claimStrings);
  const tReport = useStrings(reportStrings);
  const { systemClock } = useDevice();

  function setPhotoKeys(keys: string[]): void {
    onChange(keys.map((key) => photos.find((photo) => photo.key === key) ?? { key, takenAt: systemClock.getNow() }));
  }

  return (
    <PhotoField
      {...field}
      label={tReport('photos')}
      hint={t('photoHint')}
      entity="claim"
      captureId="claim"
      value={photos.map(({ key }) => key)}
      onChange={setPhotoKeys}
    />
  );
}

export function DamageStep({ form }: { form: ClaimForm }): ReactElement {
  const t = useStrings(claimStrings);
  return (
    <>
      <RowGroup>
        <VehicleRow form={form} />
      </RowGroup>
      <Section title={t('whereIsDamage')}>
        <FormField form={form} name="areas">
          {(field) => <DamageAreaField {...field} />}
        </FormField>
      </Section>
      <FormField form={form} name="photos">
        {(field) => <ClaimPhotoField {...field} />}
      </FormField>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  // The diagram extends into the card's padding, which enlarges its touch targets.
  diagram: { marginHorizontal: -SPACING.lg },
  areas: { minHeight: SPACING.xxl, marginTop: SPACING.xs },
});
