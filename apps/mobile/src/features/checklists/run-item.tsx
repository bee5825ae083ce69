import Camera from 'lucide-react-native/icons/camera';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n';
import { Button, SIZE, Touchable } from '../../ui';
import { PhotoField, PhotoGallery, PhotoThumbnail, usePhotoCapture } from '../photos';
import { isDeepEqual, ItemFrame, type ItemHighlight } from './item-frame';
import { ReadingItem } from './reading-item';
import { runItemStyles, RunItemText, type RunItemProps } from './run-item-text';
import { checklistStrings } from './strings';
import type { TypedTexts } from './use-typed-texts';

function TickItem(props: RunItemProps): ReactElement {
  const { item, answer, isReadOnly, onChange } = props;
  const { system } = useDevice();
  const isChecked = answer?.value === true;

  function toggleTick(): void {
    system.playHaptic('selection');
    onChange(item, { value: !isChecked });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isReadOnly}
      onPress={toggleTick}
      style={runItemStyles.row}
    >
      <RunItemText {...props} />
    </Touchable>
  );
}

function PhotoItem({ captureId, ...props }: RunItemProps & { captureId: string }): ReactElement {
  const { item, answer, isReadOnly, onChange } = props;
  const t = useStrings(checklistStrings);
  const [isExpanded, setIsExpanded] = useState(false);
  const photos = answer?.photos ?? [];
  const savedKeys = photos.map(({ key }) => key);
  const [firstPhoto] = photos;
  // This also receives a photo that is recovered after a restart, when the row is collapsed.
  const takePhoto = usePhotoCapture({
    entity: 'checklist',
    captureId,
    onCaptured: (key, replacedKey) => changePhotos([...savedKeys.filter((other) => other !== replacedKey), key]),
  });

  function changePhotos(keys: string[]): void {
    onChange(item, {
      addedPhotoKeys: keys.filter((key) => !savedKeys.includes(key)),
      removedPhotoKeys: savedKeys.filter((key) => !keys.includes(key)),
    });
  }

  function renderDetails(): ReactElement | null {
    if (isReadOnly) return firstPhoto ? <PhotoGallery photos={photos} /> : null;
    if (!firstPhoto) return <Button variant="secondary" icon={Camera} label={t('takePhoto')} onPress={takePhoto} />;
    if (!isExpanded) return null;
    return (
      <PhotoField
        label={t('photos')}
        entity="checklist"
        captureId={captureId}
        value={savedKeys}
        savedPhotos={photos}
        onChange={changePhotos}
      />
    );
  }
  const details = renderDetails();

  return (
    <>
      {firstPhoto && !isReadOnly ? (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={runItemStyles.row}>
          <RunItemText {...props} />
          {!isExpanded && <PhotoThumbnail photo={firstPhoto} size={SIZE.minTouchTarget} />}
        </Touchable>
      ) : (
        <View style={runItemStyles.row}>
          <RunItemText {...props} />
        </View>
      )}
      {details && <View style={runItemStyles.details}>{details}</View>}
    </>
  );
}

interface RunItemRowProps extends Omit<RunItemProps, 'isHighlighted'> {
  runKey: string;
  isFirst: boolean;
  isLast: boolean;
  highlight: ItemHighlight | null;
  typedTexts: TypedTexts;
}

export const RunItemRow = memo(function RunItemRow(rowProps: RunItemRowProps): ReactElement {
  const { runKey, isFirst, isLast, highlight, typedTexts, ...otherProps } = rowProps;
  const props = { ...otherProps, isHighlighted: highlight !== null };
  const { id, type } = props.item;
  return (
    <ItemFrame itemId={id} isFirst={isFirst} isLast={isLast} highlight={highlight}>
      {type === 'tick' && <TickItem {...props} />}
      {type === 'number' && <ReadingItem {...props} typedTexts={typedTexts} />}
      {type === 'photo' && <PhotoItem {...props} captureId={`${runKey}:${id}`} />}
    </ItemFrame>
  );
}, isDeepEqual);
