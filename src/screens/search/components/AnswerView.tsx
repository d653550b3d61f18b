import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssistantRequest } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { TextButton } from '../../../components/common/TextButton';
import { VirtualList } from '../../../components/common/VirtualList';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useAssistantAnswer, type Answer } from '../../../hooks/queries/search';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useRoundedPosition } from '../../../hooks/useLocation';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { getId } from '../../../hooks/useResource';
import { spacing } from '../../../styles/tokens';
import { calculateDistanceM } from '../../../utils/geo';
import { describeAnswer, describeNotices } from '../answerText';
import { listFilterChips, type Removal } from '../filterChips';
import { AnswerNotice } from './AnswerNotice';
import { EmptyAnswer } from './EmptyAnswer';
import { FilterChipRow } from './FilterChipRow';
import { OpenPlanButton } from './OpenPlanButton';
import { CARD_MARGIN, ResultCard, ResultSkeleton } from './ResultCard';
import { SuggestionCards } from './SuggestionCards';

const NEAR_USER_DISTANCE_M = 2_000;

type Props = {
  request: AssistantRequest;
  onRemove(removal: Removal): void;
  onSubmit(text: string): void;
};

export function AnswerView({ request, onRemove, onSubmit }: Props) {
  const query = useAssistantAnswer(request);
  const bottomInset = useBottomInset();
  const answer = query.data;

  if (!answer) {
    return (
      <ScrollBody>
        <QueryFallback query={query} skeleton={<ResultSkeleton />} />
      </ScrollBody>
    );
  }
  return (
    <VirtualList
      data={answer.places}
      numColumns={2}
      keyExtractor={place => place.id}
      renderItem={({ item }) => <ResultCard place={item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <AnswerHeader answer={answer} request={request} onRemove={onRemove} />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <SuggestionCards
            center={{ lat: request.lat, lng: request.lng }}
            currentText={request.text}
            onSubmit={onSubmit}
          />
        </View>
      }
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - CARD_MARGIN,
        paddingBottom: bottomInset + spacing.lg,
      }}
    />
  );
}

type HeaderProps = Omit<Props, 'onSubmit'> & { answer: Answer };

function AnswerHeader({ answer, request, onRemove }: HeaderProps) {
  const { t } = useTranslation();
  const { showMap } = useMapNavigation();
  const position = useRoundedPosition();
  const { interpretation, places, planId } = answer;
  const isAtUserPosition =
    position !== null &&
    (interpretation.isNearUser ||
      calculateDistanceM(position, request) <= NEAR_USER_DISTANCE_M);
  const notice = places.length > 0 && describeNotices(answer);
  // False if there is a notice to read, or after the user has removed a filter.
  const isOpenedAutomatically =
    answer.notices.length + answer.relaxedFilters.length === 0 &&
    !request.removedFilters &&
    !request.removedCategories &&
    !request.removedTerms;

  return (
    <View style={styles.header}>
      <FilterChipRow
        chips={listFilterChips(interpretation, isAtUserPosition)}
        onRemove={onRemove}
      />
      {!!notice && <AnswerNotice text={notice} />}
      {places.length === 0 ? (
        <EmptyAnswer interpretation={interpretation} onRemove={onRemove} />
      ) : (
        <View style={styles.reply}>
          <AppText
            role="status"
            aria-live="polite"
            tone="textSecondary"
            style={styles.sentence}
          >
            {describeAnswer(answer, isAtUserPosition ? position : request)}
          </AppText>
          {!planId && (
            <TextButton
              label={t('search.showOnMap')}
              onPress={() =>
                showMap({
                  type: 'places',
                  title: request.text,
                  placeIds: places.map(getId),
                })
              }
            />
          )}
        </View>
      )}
      {planId && (
        <OpenPlanButton
          planId={planId}
          isOpenedAutomatically={isOpenedAutomatically}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: CARD_MARGIN,
    paddingVertical: spacing.sm,
  },
  reply: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  sentence: { flexGrow: 1, flexBasis: 170, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: CARD_MARGIN },
});
