import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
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
import { useCurrentSite, useMembership, useRoleName } from '../session';
import { useSiteSwitcher } from '../session/use-site-switcher';
import { moreStrings } from './strings';

/** Opens the profile, and switches the site for a member who has several. */
export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const t = useStrings(moreStrings);
  const { member, workspace } = useMembership();
  const { site } = useCurrentSite();
  const getRoleName = useRoleName();
  const siteSwitcher = useSiteSwitcher();

  return (
    <View style={styles.card}>
      <HeroBubbles size={120} />
      <Touchable accessibilityHint={t('profileHint')} onPress={() => router.push('/profile')} style={styles.profile}>
        <Avatar member={member} size={56} />
        <VStack fills gap="none">
          <Text variant="heading" color="onHero" numberOfLines={3}>
            {member.name}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {getRoleName(member)}
          </Text>
          <Text variant="caption" color="onHeroMuted" numberOfLines={2}>
            {workspace.name}
          </Text>
        </VStack>
        <Icon icon={ChevronRight} color="onHeroMuted" />
      </Touchable>
      {siteSwitcher.action && (
        <Touchable onPress={siteSwitcher.action.onPress} style={styles.site}>
          <Icon icon={MapPin} size={18} color="onHero" />
          <Text
            variant="captionStrong"
            color="onHero"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.siteName}
          >
            {site.name}
          </Text>
          <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.4} style={styles.siteAction}>
            {siteSwitcher.action.label}
          </Text>
        </Touchable>
      )}
      {siteSwitcher.sheet}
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
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.heroRaised,
  },
  siteName: { flex: 1 },
  siteAction: { maxWidth: '50%', flexShrink: 0, textAlign: 'right' },
}));
