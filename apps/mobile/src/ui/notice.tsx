import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton, type Action } from './button';
import { Icon, type IconComponent } from './icon';
import { HStack } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, TONE_COLORS, useColors, type Tone } from './theme';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

/** A tinted message within a screen: a warning, a refusal or an explanation. */
export function Notice({ title, message, tone = 'warning', icon = CircleAlert, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <HStack
      role={tone === 'danger' ? 'alert' : undefined}
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={title ? 'text' : foreground}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={tone === 'neutral' ? 'primary' : foreground} />
          </View>
        )}
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.control },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
