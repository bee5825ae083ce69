import { normalizeVin, validateVin, VIN_LENGTH } from '@car-wash/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStrings } from '../../i18n';
import {
  Columns,
  createThemedStyles,
  FormField,
  HStack,
  Icon,
  Notice,
  RADIUS,
  Section,
  SPACING,
  Text,
  TextField,
  Touchable,
  useAsyncPress,
  useColors,
  type Action,
  type BoundField,
  type TextFieldProps,
} from '../../ui';
import { ColourField } from './colour-field';
import { claimStrings } from './strings';
import type { ClaimForm } from './use-claim-form';
import type { VinScan } from './use-vin-scan';

const SCAN_ICON_SIZE = 28;
/** The largest scale at which 17 characters fit the field. */
const MAX_VIN_FONT_SCALE = 1.3;

function ScanButton({ icon, label, onPress }: Required<Action>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isBusy, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable aria-busy={isBusy} onPress={handlePress} style={styles.scanButton}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} style={{ height: SCAN_ICON_SIZE }} />
      ) : (
        <Icon icon={icon} size={SCAN_ICON_SIZE} color="primary" />
      )}
      <Text variant="captionStrong" color="primary" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

function VinField(field: BoundField<string>): ReactElement {
  const t = useStrings(claimStrings);
  const { status } = validateVin(field.value);
  const trailing =
    status === 'valid' ? (
      <View accessible role="img" aria-label={t('vinOk')}>
        <Icon icon={CircleCheck} color="success" />
      </View>
    ) : (
      <Text variant="caption" color="textMuted" isTabular maxFontSizeMultiplier={MAX_VIN_FONT_SCALE}>
        {`${normalizeVin(field.value).length}/${VIN_LENGTH}`}
      </Text>
    );
  return (
    <>
      <TextField
        {...field}
        label={t('vin')}
        hint={status === 'invalid' ? t('vinHint') : undefined}
        maxFontSizeMultiplier={MAX_VIN_FONT_SCALE}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        trailing={<View style={{ paddingRight: SPACING.md }}>{trailing}</View>}
      />
      {status === 'check_digit_mismatch' && <Notice message={t('vinMismatch')} />}
    </>
  );
}

interface VehicleFieldProps extends Pick<TextFieldProps, 'inputMode' | 'autoCapitalize'> {
  form: ClaimForm;
  name: 'modelYear' | 'make' | 'model' | 'plate';
}

function VehicleField({ form, name, ...inputProps }: VehicleFieldProps): ReactElement {
  const t = useStrings(claimStrings);
  return (
    <FormField form={form} name={name}>
      {(field) => <TextField {...field} {...inputProps} label={t(name)} autoCorrect={false} returnKeyType="done" />}
    </FormField>
  );
}

interface VehicleStepProps {
  form: ClaimForm;
  scan: VinScan;
  onVinChange: (vin: string) => void;
}

export function VehicleStep({ form, scan, onVinChange }: VehicleStepProps): ReactElement {
  const t = useStrings(claimStrings);
  const { setFocus } = form;
  useEffect(() => {
    if (scan.state.status !== 'typing') return;
    setFocus('vin');
    scan.close();
  }, [scan, setFocus]);

  return (
    <>
      <Section title={t('whichVehicle')}>
        <HStack gap="md" align="stretch">
          <ScanButton icon={ScanBarcode} label={t('scanBarcode')} onPress={scan.openBarcodeScanner} />
          <ScanButton icon={ScanText} label={t('scanPhoto')} onPress={scan.scanPhoto} />
        </HStack>
      </Section>
      <FormField form={form} name="vin">
        {(field) => <VinField {...field} onChange={onVinChange} />}
      </FormField>
      <Columns>
        <VehicleField form={form} name="modelYear" inputMode="numeric" />
        <VehicleField form={form} name="make" autoCapitalize="words" />
      </Columns>
      <Columns>
        <VehicleField form={form} name="model" autoCapitalize="words" />
        <VehicleField form={form} name="plate" autoCapitalize="characters" />
      </Columns>
      <FormField form={form} name="colour">
        {(field) => <ColourField {...field} />}
      </FormField>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scanButton: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryMuted,
  },
}));
