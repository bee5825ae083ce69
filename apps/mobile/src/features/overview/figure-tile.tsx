import type { SiteAlert } from '@car-wash/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStrings } from '../../i18n';
import { FONTS, HStack, Icon, ProgressBar, RADIUS, SPACING, Text, TONE_COLORS, Touchable, useColors } from '../../ui';
import type { Figure } from './figures';
import { STATUS_APPEARANCES } from './site-status';
import { overviewStrings } from './strings';

/** Three tiles fit a row on most phones. A narrow screen or large text has fewer. */
const MIN_TILE_WIDTH = 96;

interface FigureTileProps {
  siteName: string;
  label: string;
  figure: Figure;
  /** The most severe first. */
  alerts: SiteAlert[];
  onPress: () => void;
}

function getAlertColors({ severity }: SiteAlert): (typeof TONE_COLORS)['danger'] {
  return TONE_COLORS[STATUS_APPEARANCES[severity].tone];
}

export function FigureTile({ siteName, label, figure, alerts, onPress }: FigureTileProps): ReactElement {
  const t = useStrings(overviewStrings);
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { icon, value, detail, fraction } = figure;
  const alertColors = alerts[0] && getAlertColors(alerts[0]);
  const formatAlert = ({ kind, count }: SiteAlert): string => t(kind, { count });
  const backgroundColor = colors[alertColors?.background ?? 'background'];

  return (
    <Touchable
      aria-label={[siteName, label, value, detail, ...alerts.map(formatAlert)].join(', ')}
      onPress={onPress}
      style={[styles.tile, { backgroundColor, flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <HStack gap="xs" justify="space-between">
        <Text variant="heading" isTabular>
          {value}
        </Text>
        <Icon icon={icon} size={16} color={alertColors?.foreground ?? 'primary'} />
      </HStack>
      <Text variant="label">{label}</Text>
      {alerts.length === 0 && (
        <Text variant="label" color="textMuted" style={styles.detail}>
          {detail}
        </Text>
      )}
      {alerts.map((alert) => (
        <Text key={alert.kind} variant="label" color={getAlertColors(alert).foreground}>
          {formatAlert(alert)}
        </Text>
      ))}
      {fraction !== undefined && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar
            label={label}
            fraction={fraction}
            color={alertColors?.foreground ?? (fraction >= 1 ? 'success' : 'primary')}
            trackColor={alertColors ? 'surface' : 'border'}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: 2, padding: 10, borderRadius: RADIUS.control },
  detail: { fontFamily: FONTS.regular },
  progress: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: SPACING.sm },
});
