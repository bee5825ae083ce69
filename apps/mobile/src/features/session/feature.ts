import type { LocalizedText, Membership } from '@car-wash/domain';
import type { Href } from 'expo-router';
import type { ComponentType } from 'react';
import type { SyncFeature } from '../../sync/session-runtime';
import type { IconComponent } from '../../ui';

export interface FeatureLink {
  /** The position among the links of all features, lowest first. */
  order: number;
  label: LocalizedText;
  icon: IconComponent;
  href: Href;
}

export type MenuGroup = 'work' | 'manage' | 'admin' | 'account';

export interface MenuItem extends FeatureLink {
  /** `manage` is shown to managers and owners, and `admin` to owners. */
  group: MenuGroup;
  isVisible?: (membership: Membership) => boolean;
}

/** What a feature contributes to the parts of the app that all features share. */
export interface Feature extends SyncFeature {
  /** A section renders null when it has nothing to show. */
  homeSections?: { order: number; Section: ComponentType }[];
  /** The tiles below the clock card on Home. */
  quickActions?: FeatureLink[];
  /** Rows of the More tab. */
  menuItems?: MenuItem[];
  /** The screen that a notification opens, by `refType`. */
  notificationRoutes?: Record<string, (refId: string) => Href>;
  /** Mounted beside the navigator from the first unlock until sign-out. */
  SessionEffects?: ComponentType;
}

export function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => a.order - b.order);
}
