import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '../../../i18n';
import {
  HStack,
  Icon,
  ReorderButtons,
  Row,
  RowGroup,
  SPACING,
  TextButton,
  useFeedback,
  useScrollIntoView,
  VStack,
  type IconComponent,
} from '../../../ui';
import { courseManagerStrings } from './strings';

/** Which one of the editor's lessons and questions is expanded. */
export interface Expansion {
  itemId: string | null;
  /** A change scrolls the expanded item into view. */
  requestCount: number;
  expandItem(itemId: string | null): void;
}

interface EditorCardProps {
  itemId: string;
  expansion: Expansion;
  icon: IconComponent;
  title: string;
  caption: string;
  hasErrors: boolean;
  index: number;
  itemCount: number;
  removeLabel: string;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: () => void;
  children: ReactNode;
}

/** A lesson or a question: one row that expands into its fields. */
export function EditorCard(props: EditorCardProps): ReactElement {
  const { itemId, expansion, icon, title, caption, hasErrors, index, itemCount, onMove } = props;
  const t = useStrings(courseManagerStrings);
  const tCommon = useStrings(commonStrings);
  const { confirm } = useFeedback();
  const scrollIntoView = useScrollIntoView();
  const viewRef = useRef<View>(null);
  const isExpanded = expansion.itemId === itemId;

  useEffect(() => {
    if (isExpanded) scrollIntoView(viewRef.current);
  }, [isExpanded, index, expansion.requestCount, scrollIntoView]);

  async function confirmRemoval(): Promise<void> {
    const text = { title: t('removeTitle', { title }), message: t('removeMessage'), confirmLabel: tCommon('remove') };
    if (await confirm({ ...text, isDestructive: true })) props.onRemove();
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <RowGroup>
        <Row
          icon={icon}
          iconTone={hasErrors ? 'danger' : 'primary'}
          title={title}
          caption={hasErrors ? t('incomplete') : caption}
          captionColor={hasErrors ? 'danger' : 'textMuted'}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />}
          onPress={() => expansion.expandItem(isExpanded ? null : itemId)}
        />
        {isExpanded && <VStack style={styles.fields}>{props.children}</VStack>}
        {isExpanded && (
          <HStack justify="space-between" style={styles.actions}>
            <TextButton label={props.removeLabel} color="danger" onPress={confirmRemoval} />
            <ReorderButtons label={title} index={index} itemCount={itemCount} onMove={onMove} />
          </HStack>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { padding: SPACING.lg, paddingTop: SPACING.sm },
  actions: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
