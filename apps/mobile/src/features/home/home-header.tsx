import { getLocalTime } from '@car-wash/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFirstName, useStrings } from '../../i18n';
import { HStack, Icon, SIZE, SPACING, Text, Touchable, useNow } from '../../ui';
import { NotificationBell } from '../notifications/notification-bell';
import { sessionStrings, SwitchSiteSheet, useCurrentSite, useMembership } from '../session';
import { homeStrings } from './strings';

function getPartOfDay(localTime: string): 'morning' | 'afternoon' | 'evening' {
  if (localTime < '12:00') return 'morning';
  return localTime < '18:00' ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactElement {
  const t = useStrings(homeStrings);
  const tSession = useStrings(sessionStrings);
  const { member, workspace } = useMembership();
  const { site, activeSites } = useCurrentSite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const partOfDay = getPartOfDay(getLocalTime(useNow(), workspace.timezone));
  const canSwitchSite = activeSites.length > 1;

  const titles = (
    <>
      <HStack gap="xs">
        <Icon icon={MapPin} size={14} color="textMuted" />
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {site.name}
        </Text>
        {canSwitchSite && <Icon icon={ChevronDown} size={16} color="textMuted" />}
      </HStack>
      <Text variant="title" numberOfLines={2}>
        {t(partOfDay, { name: getFirstName(member.name) })}
      </Text>
    </>
  );

  return (
    <HStack style={styles.header}>
      {canSwitchSite ? (
        <Touchable
          accessibilityHint={tSession('switchSite')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View accessible role="heading" style={styles.titles}>
          {titles}
        </View>
      )}
      <NotificationBell />
      {isSheetOpen && <SwitchSiteSheet onClose={() => setIsSheetOpen(false)} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SIZE.screenPadding, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  titles: { flex: 1, paddingLeft: 2 },
});
