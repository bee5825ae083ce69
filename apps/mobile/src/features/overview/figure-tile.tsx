import type { SiteAlert } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStrings } from '../../i18n';
import {
  createThemedStyles,
  FONTS,
  HStack,
  Icon,
  ProgressBar,
  RADIUS,
  SPACING,
  Text,
  TONE_COLORS,
  Touchable,
  useColors,
  VStack,
} from '../../ui';
import type { Figure } from './figures';
import { STATUS_APPEARANCES } from './site-status';
import { overviewStrings } from './strings';

/** Three tiles fit a row on most phones. A narrow screen or large text has fewer. */
const MIN_TILE_WIDTH = 96;

/** Smaller than a `Pill`, which does not fit a tile. */
function AlertBadge({ alert: { kind, count, severity } }: { alert: SiteAlert }): ReactElement {
  const t = useStrings(overviewStrings);
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[STATUS_APPEARANCES[severity].tone];
  return (
    <View style={[useStyles().badge, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground}>
        {t(kind, { count })}
      </Text>
    </View>
  );
}

interface FigureTileProps {
  siteName: string;
  label: string;
  figure: Figure;
  alerts: SiteAlert[];
  onPress: () => void;
}

export function FigureTile({ siteName, label, figure, alerts, onPress }: FigureTileProps): ReactElement {
  const t = useStrings(overviewStrings);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { icon, value, detail, fraction } = figure;
  const alertTexts = alerts.map(({ kind, count }) => t(kind, { count }));

  return (
    <Touchable
      aria-label={[siteName, label, value, detail, ...alertTexts].join(', ')}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <VStack gap="none">
        <HStack gap="xs" justify="space-between">
          <Text variant="heading" isTabular>
            {value}
          </Text>
          <Icon icon={icon} size={16} color="primary" />
        </HStack>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      </VStack>
      {fraction !== undefined && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar label={label} fraction={fraction} color={fraction >= 1 ? 'success' : 'primary'} />
        </View>
      )}
      {alerts.length === 0 && (
        <Text variant="label" color="textMuted" style={styles.detail}>
          {detail}
        </Text>
      )}
      {alerts.map((alert) => (
        <AlertBadge key={alert.kind} alert={alert} />
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.xs,
    padding: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  progress: { paddingVertical: SPACING.xs },
  detail: { fontFamily: FONTS.regular, paddingVertical: 2 },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
  },
}));
