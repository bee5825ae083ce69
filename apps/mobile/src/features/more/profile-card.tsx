import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import {
  Avatar,
  createThemedStyles,
  HeroBubbles,
  Icon,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  Touchable,
  VStack,
} from '../../ui';
import { sessionStrings, SwitchSiteSheet, useCurrentSite, useMembership, useRoleName } from '../session';
import { moreStrings } from './strings';

/** Opens the profile, and switches the site for a member who has several. */
export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const t = useStrings(moreStrings);
  const tSession = useStrings(sessionStrings);
  const { member, workspace } = useMembership();
  const { site, activeSites } = useCurrentSite();
  const getRoleName = useRoleName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.card}>
      <HeroBubbles size={120} />
      <Touchable accessibilityHint={t('profileHint')} onPress={() => router.push('/profile')} style={styles.profile}>
        <Avatar member={member} size={56} />
        <VStack fills gap="none">
          <Text variant="heading" color="onHero">
            {member.name}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {getRoleName(member)}
          </Text>
          <Text variant="caption" color="onHeroMuted" numberOfLines={1}>
            {workspace.name}
          </Text>
        </VStack>
        <Icon icon={ChevronRight} color="onHeroMuted" />
      </Touchable>
      {activeSites.length > 1 && (
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.site}>
          <Icon icon={MapPin} size={18} color="onHero" />
          <Text variant="captionStrong" color="onHero" style={styles.siteName}>
            {site.name}
          </Text>
          <Text variant="captionStrong" color="accent">
            {tSession('switchSite')}
          </Text>
        </Touchable>
      )}
      {isSheetOpen && <SwitchSiteSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.hero, backgroundColor: colors.hero, overflow: 'hidden' },
  profile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  site: {
    minHeight: SIZE.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.lg,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.heroRaised,
  },
  siteName: { flexGrow: 1 },
}));
