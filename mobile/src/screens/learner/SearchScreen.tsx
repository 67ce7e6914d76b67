import type { ReactElement } from 'react';

import { ActiveFilterChips } from '@/components/search/ActiveFilterChips';
import { InterpretationBar } from '@/components/search/InterpretationBar';
import { LocationPrompt } from '@/components/search/LocationPrompt';
import { SearchHeader } from '@/components/search/SearchHeader';
import { SearchResults } from '@/components/search/SearchResults';
import { SubjectChips } from '@/components/search/SubjectChips';
import { TeacherRowsSkeleton } from '@/components/teacher/TeacherRow';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDevicePositionSync } from '@/hooks/search/useDevicePosition';
import { useSearchInput } from '@/hooks/search/useSearchInput';
import { useDistanceInvalidation } from '@/hooks/search/useTeachers';
import { useSearchOrigin } from '@/store/searchArea';

export function SearchScreen(): ReactElement {
  const origin = useSearchOrigin();
  const input = useSearchInput();
  const { isLocating } = useDevicePositionSync();
  useDistanceInvalidation();

  return (
    <Screen>
      <SearchHeader text={input.text} onChangeText={input.setText} />
      <SubjectChips value={input.criteria.subject} onChange={input.selectSubject} />
      <InterpretationBar
        interpretation={input.interpretation}
        onSearchAsName={input.searchAsName}
      />
      <ActiveFilterChips overriddenFilter={input.interpretation.ageGroup && 'ageGroup'} />
      {origin && (
        <SearchResults
          origin={origin}
          criteria={input.criteria}
          isSearching={input.isSearching}
          onClearInput={input.clearInput}
        />
      )}
      {!origin && !isLocating && <LocationPrompt />}
      {!origin && isLocating && (
        <Skeleton>
          <TeacherRowsSkeleton />
        </Skeleton>
      )}
    </Screen>
  );
}
