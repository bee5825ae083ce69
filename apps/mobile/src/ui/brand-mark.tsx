import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { createThemedStyles, RADIUS } from './theme';

export function BrandMark(): ReactElement {
  return (
    <View style={useStyles().mark}>
      <Icon icon={Droplets} size={32} color="onAccent" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 60,
    height: 60,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
