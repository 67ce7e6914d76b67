from app.favourites.service import list_favourite_teacher_ids
from app.pagination import Page
from app.search.items import load_teacher_items
from app.search.schemas import FavouritesQuery, TeacherListItem
from app.transaction import Transaction
from app.users.models import User


def list_favourites(
    transaction: Transaction, caller: User, query: FavouritesQuery
) -> Page[TeacherListItem]:
    teacher_ids, next_cursor = list_favourite_teacher_ids(transaction, caller, query.cursor)
    items = load_teacher_items(transaction, caller, teacher_ids, query.origin)
    return Page(items=items, next_cursor=next_cursor)
