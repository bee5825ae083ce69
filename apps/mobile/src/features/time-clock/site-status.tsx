import { formatDistance, type TimeEntry } from '@car-wash/domain';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/context';
import { commonStrings, useStrings } from '../../i18n';
import { Notice, Pill, Row, RowGroup } from '../../ui';
import { SwitchSiteSheet, useCommands, useCurrentSite, useSiteName } from '../session';
import { clockInCommand } from './commands';
import { timeClockStrings } from './strings';

/** The site that the next clock-in is for. */
export function CurrentSiteRow(): ReactElement {
  const t = useStrings(timeClockStrings);
  const { site, activeSites } = useCurrentSite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon={MapPin}
          title={site.name}
          caption={t('locationNote')}
          onPress={activeSites.length > 1 ? () => setIsSheetOpen(true) : undefined}
        />
      </RowGroup>
      {isSheetOpen && <SwitchSiteSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Where the member was when they clocked in. */
export function ClockInLocation({ entry }: { entry: TimeEntry }): ReactElement {
  const t = useStrings(timeClockStrings);
  const tCommon = useStrings(commonStrings);
  const { system } = useDevice();
  const title = useSiteName()(entry.siteId) || tCommon('site');
  const isLocating = useCommands(clockInCommand).some(({ isAwaitingInput }) => isAwaitingInput);
  const hasNoLocation = !isLocating && entry.flags.includes('no_location');
  const caption =
    entry.clockInDistanceM === null
      ? undefined
      : t('awayAtClockIn', { distance: formatDistance(entry.clockInDistanceM) });

  function renderRow(): ReactElement {
    if (isLocating) return <Row icon={MapPin} title={title} trailing={<Pill label={t('locating')} />} />;
    if (entry.offSite) {
      return (
        <Row
          icon={MapPinOff}
          iconTone="warning"
          title={title}
          caption={caption}
          trailing={<Pill tone="warning" label={t(hasNoLocation ? 'no_location' : 'off_site')} />}
        />
      );
    }
    return (
      <Row
        icon={MapPin}
        iconTone="success"
        title={title}
        caption={caption}
        trailing={caption ? <Pill tone="success" icon={Check} label={t('onSite')} /> : null}
      />
    );
  }

  return (
    <>
      <RowGroup>{renderRow()}</RowGroup>
      {hasNoLocation && (
        <Notice
          tone="neutral"
          icon={MapPin}
          message={t('noLocationHelp')}
          action={{ label: tCommon('openSettings'), onPress: system.openSettings }}
        />
      )}
    </>
  );
}
