import { formatSitePosition, sitePositionTextSchema } from '@car-wash/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import { commonStrings, useStrings } from '../../../i18n';
import { Button, IconButton, Notice, TextField, useFeedback, VStack, type BoundField } from '../../../ui';
import { readLocation } from '../../time-clock/read-location';
import { siteStrings } from './strings';

const MAP_SEARCH_URL = 'https://www.google.com/maps/search/?api=1&query=';

export function PositionField(field: BoundField<string>): ReactElement {
  const t = useStrings(siteStrings);
  const tCommon = useStrings(commonStrings);
  const { location, system } = useDevice();
  const { confirm } = useFeedback();
  const [problem, setProblem] = useState<'locationBlocked' | 'locationUnavailable' | null>(null);
  const typedPosition = sitePositionTextSchema.safeParse(field.value).data;

  function explainPermission(): Promise<boolean> {
    return confirm({
      icon: LocateFixed,
      title: t('locationTitle'),
      message: t('locationMessage'),
      confirmLabel: tCommon('continue'),
      cancelLabel: tCommon('notNow'),
    });
  }

  async function fillCurrentPosition(): Promise<void> {
    setProblem(null);
    const position = await readLocation(location, explainPermission);
    if (position) {
      system.playHaptic('success');
      return field.onChange(formatSitePosition(position));
    }
    const permission = await location.getPermission();
    if (permission !== 'askable') setProblem(permission === 'blocked' ? 'locationBlocked' : 'locationUnavailable');
  }

  return (
    <VStack>
      <TextField
        {...field}
        label={t('position')}
        hint={t('positionHint')}
        placeholder={t('positionPlaceholder')}
        isOptional
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          typedPosition && (
            <IconButton
              icon={MapIcon}
              label={t('checkOnMap')}
              onPress={() => system.openUrl(`${MAP_SEARCH_URL}${typedPosition.lat}%2C${typedPosition.lng}`)}
            />
          )
        }
      />
      <Button variant="secondary" icon={LocateFixed} label={t('useLocation')} onPress={fillCurrentPosition} />
      {problem && (
        <Notice
          icon={MapPinOff}
          message={t(problem)}
          action={{ label: tCommon('openSettings'), onPress: system.openSettings }}
        />
      )}
    </VStack>
  );
}
