import { partialMatchKey, type Query, type QueryKey } from '@tanstack/react-query';

import { getBangkokDate } from '@/utils/dates';

import type { Resource } from './generated';

interface FreshnessRule {
  /** Matches every query whose key starts with it. */
  queryKey: QueryKey;
  /** A new version of one of these, or of `account`, invalidates the query. */
  resources: Resource[];
  /** Strangers also change the data, which no version reports. */
  isPolled?: boolean;
}

const DEFAULT_RULE: FreshnessRule = {
  queryKey: [],
  resources: ['bookings', 'notes', 'wallet', 'teachers'],
};

const FRESHNESS_RULES: FreshnessRule[] = [
  { queryKey: ['admin'], resources: ['notifications', 'wallet'], isPolled: true },
  { queryKey: ['chat', 'detail'], resources: ['bookings'] },
  // Socket events carry the messages themselves.
  { queryKey: ['chat', 'messages'], resources: [] },
  { queryKey: ['chat', 'summaries'], resources: ['messages'] },
  { queryKey: ['lessonNotes', 'detail'], resources: ['bookings', 'notes'] },
  { queryKey: ['lessonNotes', 'list'], resources: ['notes'] },
  { queryKey: ['me'], resources: [] },
  { queryKey: ['notifications'], resources: ['notifications'] },
  { queryKey: ['otherSessions'], resources: [], isPolled: true },
  { queryKey: ['reviews'], resources: ['teachers'], isPolled: true },
  { queryKey: ['serverConfig'], resources: [] },
  { queryKey: ['teachers'], resources: ['teachers'], isPolled: true },
  { queryKey: ['wallet'], resources: ['wallet'] },
];

function getRule(query: Query): FreshnessRule {
  const rule = FRESHNESS_RULES.find(({ queryKey }) => partialMatchKey(query.queryKey, queryKey));
  return rule ?? DEFAULT_RULE;
}

export function dependsOnResource(query: Query, resource: Resource): boolean {
  return resource === 'account' || getRule(query).resources.includes(resource);
}

/** Any response from before midnight may name the wrong day or month. */
export function shouldPoll(query: Query, now: number): boolean {
  const isFromEarlierDate = getBangkokDate(query.state.dataUpdatedAt) !== getBangkokDate(now);
  return getRule(query).isPolled === true || isFromEarlierDate;
}
