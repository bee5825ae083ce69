import { countAnnouncementAudienceEndpoint, type AnnouncementFields } from '@car-wash/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { MultipleSelectField, Notice, SkeletonBlock, type BoundField } from '../../ui';
import { useCurrentSite, useEndpointQuery, useSiteName } from '../session';
import { announcementStrings } from './strings';

const MAX_NAMED_SITE_COUNT = 3;
const NOTICE_HEIGHT = 44;

/** Returns the names of a few sites, or the count of many. */
export function useSitesText(siteIds: string[]): string {
  const t = useStrings(announcementStrings);
  const getSiteName = useSiteName();
  return siteIds.length > MAX_NAMED_SITE_COUNT
    ? t('siteCount', { count: siteIds.length })
    : siteIds.map(getSiteName).join(', ');
}

/** Renders nothing for a manager with one site. */
export function AudienceSitesField(field: BoundField<string[]>): ReactNode {
  const t = useStrings(announcementStrings);
  const { activeSites } = useCurrentSite();
  if (activeSites.length === 1) return null;

  return (
    <MultipleSelectField
      {...field}
      label={t('sites')}
      options={activeSites.map(({ id, name }) => ({ value: id, label: name }))}
      formatCount={(count) => t('siteCount', { count })}
      selectAllLabel={t('allSites')}
    />
  );
}

export function AudienceCount({ siteIds, roles }: Pick<AnnouncementFields, 'siteIds' | 'roles'>): ReactNode {
  const t = useStrings(announcementStrings);
  const isEmpty = siteIds.length === 0 || roles.length === 0;
  const input = { siteIds: siteIds.join(), roles: roles.join() };
  const { data, error } = useEndpointQuery(countAnnouncementAudienceEndpoint, input, { isEnabled: !isEmpty });
  const count = isEmpty ? 0 : data?.memberCount;
  if (count === undefined) return error ? null : <SkeletonBlock height={NOTICE_HEIGHT} />;
  return <Notice icon={Users} tone={count === 0 ? 'warning' : 'primary'} message={t('audienceCount', { count })} />;
}
