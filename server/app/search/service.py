"""One page of a teacher search."""

from typing import NamedTuple

from app.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor
from app.search.day_periods import list_start_ranges
from app.search.items import load_teacher_items
from app.search.nearest import START_POSITION, SearchMatch, SearchPosition, find_nearest_teachers
from app.search.schemas import TeacherListItem, TeacherSearchQuery
from app.transaction import Transaction
from app.users.models import User

# Some of the teachers who work at the searched time are booked or away.
FIRST_TIME_FILTER_BATCH_SIZE = 28
MAX_BATCH_SIZE = 500


class SearchResult(NamedTuple):
    match: SearchMatch
    item: TeacherListItem


def load_results(
    transaction: Transaction, caller: User, search: TeacherSearchQuery, matches: list[SearchMatch]
) -> list[SearchResult]:
    """Leave out the teachers whose calendar has no free start at the searched time."""
    start_ranges = None
    if search.has_time_filter:
        start_ranges = list_start_ranges(search.matching_weekdays, search.windows, transaction.now)
    matches_by_id = {match.teacher_id: match for match in matches}

    results = []
    for item in load_teacher_items(transaction, caller, list(matches_by_id), search, start_ranges):
        if search.has_time_filter and item.next_slot_at is None:
            continue
        item.price_per_hour_satang = matches_by_id[item.id].price_per_hour_satang
        results.append(SearchResult(matches_by_id[item.id], item))
    return results


def search_teachers(
    transaction: Transaction, caller: User, search: TeacherSearchQuery
) -> Page[TeacherListItem]:
    after = (
        START_POSITION if search.cursor is None else decode_cursor(search.cursor, SearchPosition)
    )
    batch_size = FIRST_TIME_FILTER_BATCH_SIZE if search.has_time_filter else PAGE_SIZE + 1
    results: list[SearchResult] = []
    while len(results) <= PAGE_SIZE:
        matches = find_nearest_teachers(transaction, search, after, batch_size)
        results += load_results(transaction, caller, search, matches)
        if len(matches) < batch_size:
            break
        after = SearchPosition.model_validate(matches[-1])
        batch_size = min(2 * batch_size, MAX_BATCH_SIZE)

    items = [result.item for result in results[:PAGE_SIZE]]
    if len(results) <= PAGE_SIZE:
        return Page(items=items, next_cursor=None)
    last_position = SearchPosition.model_validate(results[PAGE_SIZE - 1].match)
    return Page(items=items, next_cursor=encode_cursor(last_position))
