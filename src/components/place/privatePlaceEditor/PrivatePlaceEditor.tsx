import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallow } from 'zustand/shallow';

import type { Category } from '../../../api/generated';
import {
  MAX_PLACE_TITLE_LENGTH,
  MAX_PRIVATE_NOTE_LENGTH,
} from '../../../config/limits';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useMapCenter } from '../../../hooks/useLocation';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { calculateDistanceM, type Position } from '../../../utils/geo';
import { cleanText, countCodePoints, isValidText } from '../../../utils/text';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { TextField } from '../../common/TextField';
import { useFocusedInputScroll } from '../../layout/useFocusedInputScroll';
import { AppMap, type AppMapHandle } from '../../map/AppMap';
import { useSetMapBottomInset } from '../../map/bottomInset';
import { DiscardGuard } from '../../sheets/DiscardGuard';
import { CategoryPicker } from '../CategoryPicker';
import { CenterMarker } from './CenterMarker';
import { EditorHeading } from './EditorHeading';
import { PositionSearchSheet } from './PositionSearchSheet';

const STREET_ZOOM = 16;
const TOWN_ZOOM = 13;
/** A resized or refocused map reports a center that differs by rounding. */
const MIN_MOVE_M = 1;

export type PrivatePlaceFields = {
  title: string;
  category: Category;
  privateNote: string;
};

type Props = {
  /** A new value resets the form and moves the map, which stays mounted. */
  placeKey: string;
  initialFields: PrivatePlaceFields;
  /** Without one, the map must be moved before saving. */
  initialPosition: Position | null;
  heading: string;
  /** Replaces the city and the distance until the map is moved. */
  positionHint?: string;
  /** Floats over the top of the map. */
  renderTopBar(hasChanges: boolean): ReactNode;
  /** `IconButton`s above the search button. */
  mapActions?: ReactNode;
  /** Leaves the screen without asking about changed fields: through `onFinished`, or back. */
  isFinished: boolean;
  onFinished?(): void;
  isSaving?: boolean;
  requiresNetwork?: boolean;
  onSave(place: PrivatePlaceFields & Position): void;
};

/** A whole screen: a map that moves under a marker, and the form of a private place. */
export function PrivatePlaceEditor(props: Props) {
  const { placeKey, initialFields, initialPosition } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const inputScrollProps = useFocusedInputScroll();
  const setMapBottomInset = useSetMapBottomInset();
  const mapRef = useRef<AppMapHandle>(null);
  const defaultCenter = useMapCenter();
  const [position, setPosition] = useState(initialPosition ?? defaultCenter);
  const [startPosition, setStartPosition] = useState(position);
  const [fields, setFields] = useState(initialFields);
  const [isSearching, setIsSearching] = useState(false);

  const resetEditor = useEffectEvent(() => {
    const center = initialPosition ?? position;
    setFields(initialFields);
    setStartPosition(center);
    moveMap(center, initialPosition ? STREET_ZOOM : TOWN_ZOOM);
  });
  useEffect(() => resetEditor(), [placeKey]);
  useEffect(() => setMapBottomInset(radii.sheet), [setMapBottomInset]);

  function moveMap(center: Position, maxZoom: number) {
    setPosition({ lat: center.lat, lng: center.lng });
    mapRef.current?.focus({ positions: [center], maxZoom });
  }

  const changeFields = (changes: Partial<PrivatePlaceFields>) =>
    setFields(current => ({ ...current, ...changes }));
  const hasChanges = !shallow(fields, initialFields);
  const isMoved = calculateDistanceM(startPosition, position) > MIN_MOVE_M;
  const isPositioned = isMoved || initialPosition !== null;
  const isNoteTooLong =
    countCodePoints(fields.privateNote.trim()) > MAX_PRIVATE_NOTE_LENGTH;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={styles.map}>
        <AppMap
          ref={mapRef}
          initialView={{
            ...position,
            zoom: initialPosition ? STREET_ZOOM : TOWN_ZOOM,
          }}
          onViewportChange={({ camera: { lat, lng } }) =>
            setPosition({ lat, lng })
          }
        />
        <CenterMarker category={fields.category} hasHint={!isMoved} />
        <View style={[styles.topBar, { top: top + spacing.sm }]}>
          {props.renderTopBar(hasChanges)}
        </View>
        <View style={styles.mapActions}>
          {props.mapActions}
          <IconButton
            icon="search-outline"
            variant="floating"
            label={t('privatePlace.search')}
            onPress={() => setIsSearching(true)}
          />
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: bottomInset + spacing.sm }]}>
        <ScrollView
          {...inputScrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.form}
        >
          <EditorHeading
            title={props.heading}
            position={position}
            hint={isMoved ? undefined : props.positionHint}
          />
          <TextField
            label={t('privatePlace.title')}
            value={fields.title}
            maxLength={MAX_PLACE_TITLE_LENGTH}
            onChangeText={title => changeFields({ title })}
          />
          <CategoryPicker
            value={fields.category}
            onChange={category => changeFields({ category })}
          />
          <TextField
            multiline
            label={t('privatePlace.note')}
            value={fields.privateNote}
            maxLength={isNoteTooLong ? MAX_PRIVATE_NOTE_LENGTH : undefined}
            onChangeText={privateNote => changeFields({ privateNote })}
          />
        </ScrollView>
        <Button
          label={t(
            isPositioned ? 'privatePlace.save' : 'privatePlace.moveFirst',
          )}
          disabled={
            !isPositioned ||
            isNoteTooLong ||
            !isValidText(fields.title, MAX_PLACE_TITLE_LENGTH)
          }
          isLoading={props.isSaving}
          requiresNetwork={props.requiresNetwork}
          onPress={() =>
            props.onSave({
              ...fields,
              ...position,
              title: cleanText(fields.title),
              privateNote: cleanText(fields.privateNote),
            })
          }
          style={styles.saveButton}
        />
      </View>
      <PositionSearchSheet
        isOpen={isSearching}
        onClose={() => setIsSearching(false)}
        onChooseCity={city => moveMap(city, TOWN_ZOOM)}
        onChooseLink={(center, title) => {
          moveMap(center, STREET_ZOOM);
          changeFields({ title: fields.title || (title ?? '') });
        }}
      />
      <DiscardGuard
        hasChanges={hasChanges}
        isSaving={props.isSaving}
        isSaved={props.isFinished}
        onSaved={props.onFinished}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  map: { flex: 1, marginBottom: -radii.sheet },
  topBar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  mapActions: {
    position: 'absolute',
    right: spacing.md,
    bottom: radii.sheet + spacing.md,
    gap: spacing.sm,
  },
  panel: {
    maxHeight: '52%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  form: { gap: spacing.md, paddingHorizontal: spacing.lg },
  saveButton: { marginTop: spacing.md, marginHorizontal: spacing.lg },
}));
