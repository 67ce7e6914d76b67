import { toggleItem } from './arrays';

/** Who a request is for. `learnerCount` also counts learners without a profile. */
export interface LearnerSelection {
  includesSelf: boolean;
  learnerProfileIds: string[];
  learnerCount: number;
}

type NamedLearners = Omit<LearnerSelection, 'learnerCount'>;

export const LEARNER_COUNT_RANGE = { min: 1, max: 10 };

export function countNamedLearners({ includesSelf, learnerProfileIds }: NamedLearners): number {
  return learnerProfileIds.length + Number(includesSelf);
}

/** The count follows the named learners, unless the user has raised it above them. */
function replaceNamedLearners(selection: LearnerSelection, named: NamedLearners): LearnerSelection {
  const wasRaised = selection.learnerCount > countNamedLearners(selection);
  const learnerCount = Math.max(countNamedLearners(named), wasRaised ? selection.learnerCount : 0);
  return { ...named, learnerCount };
}

/** The first profile replaces the account holder, who is selected whenever nobody else is. */
export function toggleProfile(selection: LearnerSelection, profileId: string): LearnerSelection {
  const learnerProfileIds = toggleItem(selection.learnerProfileIds, profileId);
  const keepsSelf = selection.includesSelf && selection.learnerProfileIds.length > 0;
  const includesSelf = keepsSelf || learnerProfileIds.length === 0;
  return replaceNamedLearners(selection, { includesSelf, learnerProfileIds });
}

export function toggleSelf(selection: LearnerSelection): LearnerSelection {
  const { learnerProfileIds } = selection;
  const includesSelf = !selection.includesSelf || learnerProfileIds.length === 0;
  return replaceNamedLearners(selection, { includesSelf, learnerProfileIds });
}
