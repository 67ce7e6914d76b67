import type { LearnerLevel } from '@/api/generated';

export const LEARNER_LEVELS: LearnerLevel[] = ['beginner', 'intermediate', 'advanced'];
export const MAX_LEARNER_PROFILE_COUNT = 10;
export const MAX_NICKNAME_LENGTH = 30;
export const MIN_BIRTH_YEAR = 1920;
