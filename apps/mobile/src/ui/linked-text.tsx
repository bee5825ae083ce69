import { tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../device/context';
import { useFeedback } from './feedback';
import { Text } from './text';
import type { ColorName } from './theme';

/** Any other scheme could start an action in another app, so it stays plain text. */
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

interface LinkedTextProps {
  text: string;
  color?: ColorName;
  linkColor?: ColorName;
  isSelectable?: boolean;
  onLongPress?: () => void;
}

/** Text whose web and e-mail addresses open on a tap. */
export function LinkedText({
  text,
  color,
  linkColor = 'primary',
  isSelectable,
  onLongPress,
}: LinkedTextProps): ReactElement {
  const { system } = useDevice();
  const { showError } = useFeedback();
  return (
    <Text color={color} selectable={isSelectable}>
      {tokenize(text).map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !OPENABLE_URL_PATTERN.test(url)) return token.toString();
        return (
          <Text
            key={index}
            role="link"
            color={linkColor}
            onPress={() => void system.openUrl(url).catch(showError)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {token.toString()}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
