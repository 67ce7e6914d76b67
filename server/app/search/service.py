from app.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor
from app.runtime import Transaction
from app.search.items import load_teacher_items
from app.search.nearest import START_POSITION, SearchPosition, find_nearest_teachers
from app.search.schemas import TeacherListItem, TeacherSearchQuery
from app.users.models import User


def search_teachers(
    transaction: Transaction, caller: User, search: TeacherSearchQuery
) -> Page[TeacherListItem]:
    after = (
        START_POSITION if search.cursor is None else decode_cursor(search.cursor, SearchPosition)
    )
    matches = find_nearest_teachers(transaction, search, after, limit=PAGE_SIZE + 1)
    prices_satang = {match.teacher_id: match.price_per_hour_satang for match in matches[:PAGE_SIZE]}
    items = load_teacher_items(transaction, caller, list(prices_satang), origin=search)
    for item in items:
        item.price_per_hour_satang = prices_satang[item.id]

    if len(matches) <= PAGE_SIZE:
        return Page(items=items, next_cursor=None)
    last_position = SearchPosition.model_validate(matches[PAGE_SIZE - 1])
    return Page(items=items, next_cursor=encode_cursor(last_position))
