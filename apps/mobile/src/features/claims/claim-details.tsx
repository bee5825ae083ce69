import {
  CLAIM_CAUSE_LABELS,
  CLAIM_EVENT_LABELS,
  DAMAGE_AREA_LABELS,
  formatClaimAmount,
  formatVehicleName,
  listEarlierClaimsEndpoint,
  validateVin,
  VEHICLE_COLOUR_LABELS,
  type Claim,
  type ClaimEvent,
} from '@car-wash/domain';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useLocale, useStrings } from '../../i18n';
import {
  Card,
  HStack,
  IconButton,
  IconTile,
  Pill,
  Row,
  RowGroup,
  Section,
  SPACING,
  SUMMARY_PICTURE_SIZE,
  SummaryHeading,
  Text,
  type TimelineItem,
} from '../../ui';
import { PhotoGallery } from '../photos';
import { usePhoneCall } from '../profile/use-phone-call';
import { reportStrings, ReportTimeline } from '../reports';
import { useEndpointQuery } from '../session';
import { CarDiagram } from './car-diagram';
import { ClaimRow, ClaimStatusPill } from './claim-row';
import { claimStrings } from './strings';
import { VinPill } from './vehicle-row';

const EVENT_APPEARANCES: Record<ClaimEvent['kind'], Pick<TimelineItem, 'icon' | 'tone'>> = {
  submitted: { icon: Send },
  under_review: { icon: Eye, tone: 'primary' },
  accepted: { icon: Check, tone: 'success' },
  rejected: { icon: X },
  reopened: { icon: RotateCcw, tone: 'primary' },
  customer_erased: { icon: Eraser },
};

export function VehicleCard({ claim }: { claim: Claim }): ReactElement {
  const t = useStrings(claimStrings);
  const { language } = useLocale();
  return (
    <Card>
      <SummaryHeading
        picture={<IconTile icon={CarFront} size={SUMMARY_PICTURE_SIZE} />}
        title={formatVehicleName(claim) || t('vehicle')}
        caption={claim.vin}
      />
      <HStack wraps gap="xs">
        <ClaimStatusPill claim={claim} />
        {claim.plate ? <Pill label={claim.plate} /> : null}
        {claim.colour && <Pill label={VEHICLE_COLOUR_LABELS[claim.colour][language]} />}
        {validateVin(claim.vin).status !== 'valid' && <VinPill vin={claim.vin} />}
      </HStack>
    </Card>
  );
}

export function DecisionSection({ claim }: { claim: Claim }): ReactElement {
  const t = useStrings(claimStrings);
  const { language } = useLocale();
  const { icon, tone = 'neutral' } = EVENT_APPEARANCES[claim.status];
  const amount = claim.amountCents !== null && formatClaimAmount(claim.amountCents);
  return (
    <Section title={t('decision')}>
      <RowGroup>
        <Row
          icon={icon}
          iconTone={tone}
          title={CLAIM_EVENT_LABELS[claim.status][language]}
          caption={claim.cause ? `${t('cause')}: ${CLAIM_CAUSE_LABELS[claim.cause][language]}` : undefined}
          trailing={
            amount && (
              <Text variant="heading" isTabular>
                {amount}
              </Text>
            )
          }
        />
        <Text style={styles.decisionNote}>{claim.decisionNote}</Text>
      </RowGroup>
    </Section>
  );
}

export function EarlierClaimsSection({ claimId }: { claimId: string }): ReactNode {
  const t = useStrings(claimStrings);
  const claims = useEndpointQuery(listEarlierClaimsEndpoint, { claimId }).data?.claims ?? [];
  if (claims.length === 0) return null;
  return (
    <Section title={t('earlierClaims')}>
      <RowGroup>
        {claims.map((claim) => (
          <ClaimRow key={claim.id} claim={claim} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function CustomerCard({ claim }: { claim: Claim }): ReactElement {
  const t = useStrings(claimStrings);
  const format = useFormat();
  const callPhone = usePhoneCall();
  const { customerName, customerPhone, washedAt } = claim;
  const callButton = customerPhone ? (
    <IconButton
      icon={Phone}
      background="primaryMuted"
      label={t('callCustomer', { name: customerName })}
      onPress={() => callPhone(customerPhone)}
    />
  ) : null;
  return (
    <RowGroup>
      <Row
        icon={claim.isCustomerErased ? Eraser : UserRound}
        iconTone="neutral"
        title={claim.isCustomerErased ? t('customerErased') : customerName}
        caption={claim.isCustomerErased ? undefined : customerPhone || t('customer')}
        trailing={callButton}
      />
      {washedAt && (
        <Row icon={Clock} iconTone="neutral" title={format.formatDayAndTime(washedAt)} caption={t('washedAt')} />
      )}
    </RowGroup>
  );
}

export function DamageSections({ claim }: { claim: Claim }): ReactElement {
  const t = useStrings(claimStrings);
  const tReport = useStrings(reportStrings);
  const format = useFormat();
  const { language } = useLocale();
  const [firstPhoto] = claim.photos;
  return (
    <>
      <Section title={t('damage')}>
        <Card>
          <View style={styles.diagram}>
            <CarDiagram areas={claim.areas} />
          </View>
          <HStack wraps gap="xs">
            {claim.areas.map((area) => (
              <Pill key={area} tone="danger" label={DAMAGE_AREA_LABELS[area][language]} />
            ))}
          </HStack>
          {claim.description ? <Text>{claim.description}</Text> : null}
        </Card>
      </Section>
      <Section title={tReport('photos')}>
        <PhotoGallery photos={claim.photos} />
        {firstPhoto && (
          <Text variant="caption" color="textMuted">
            {format.formatDayAndTime(firstPhoto.takenAt)}
          </Text>
        )}
      </Section>
    </>
  );
}

export function ClaimTimeline({ claim }: { claim: Claim }): ReactElement {
  const { language } = useLocale();
  const events = claim.timeline.map((event) => ({
    ...event,
    ...EVENT_APPEARANCES[event.kind],
    title: CLAIM_EVENT_LABELS[event.kind][language],
    // The decision section already shows the current note.
    note: event.note === claim.decisionNote ? '' : event.note,
  }));
  return <ReportTimeline events={events} />;
}

const styles = StyleSheet.create({
  decisionNote: { padding: SPACING.lg },
  // The diagram has margins of its own.
  diagram: { margin: -SPACING.md },
});
