import { formatVehicleName, validateVin } from '@car-wash/domain';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '../../i18n';
import { Pill, Row } from '../../ui';
import { claimStrings } from './strings';
import type { ClaimForm } from './use-claim-form';

/** The width, at the default text size, that fits an unbroken VIN beside its pill. */
const MIN_WIDTH_FOR_TRAILING_PILL = 385;

export function VinPill({ vin }: { vin: string }): ReactNode {
  const t = useStrings(claimStrings);
  if (vin === '') return null;
  return validateVin(vin).status === 'valid' ? (
    <Pill tone="success" icon={Check} label={t('vinOk')} />
  ) : (
    <Pill tone="warning" label={t('checkVin')} />
  );
}

/** The vehicle of a draft, as a reminder on the later steps. */
export function VehicleRow({ form }: { form: ClaimForm }): ReactElement {
  const t = useStrings(claimStrings);
  const { width, fontScale } = useWindowDimensions();

  const [typedVin, year, make, model] = useWatch({
    control: form.control,
    name: ['vin', 'modelYear', 'make', 'model'],
  });
  const { vin, status } = validateVin(typedVin);
  const pill = vin !== '' && <VinPill vin={vin} />;
  const isPillTrailing = status === 'valid' && width / fontScale >= MIN_WIDTH_FOR_TRAILING_PILL;
  return (
    <Row
      icon={CarFront}
      title={formatVehicleName({ modelYear: Number(year), make, model }) || t('vehicle')}
      caption={vin || t('vinMissing')}
      captionColor={vin === '' ? 'warning' : undefined}
      trailing={isPillTrailing ? pill : null}
      onPress={() => form.setValue('step', 'vehicle')}
    >
      {!isPillTrailing && pill}
    </Row>
  );
}
