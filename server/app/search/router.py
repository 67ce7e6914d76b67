from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUser
from app.dependencies import TeacherIdPath, TransactionDep
from app.pagination import Page
from app.search import favourites, service
from app.search.calendar import load_slot_calendar
from app.search.profile import load_teacher_detail
from app.search.profile_schemas import TeacherDetail
from app.search.schemas import (
    FavouritesQuery,
    OriginQuery,
    SlotCalendar,
    SlotCalendarQuery,
    TeacherListItem,
    TeacherSearchQuery,
)
from app.teachers.service import get_visible_teacher

router = APIRouter(tags=["search"])


@router.get("/teachers")
def search_teachers(
    user: CurrentUser, transaction: TransactionDep, search: Annotated[TeacherSearchQuery, Query()]
) -> Page[TeacherListItem]:
    return service.search_teachers(transaction, user, search)


@router.get("/teachers/{teacherId}")
def get_teacher(
    user: CurrentUser,
    transaction: TransactionDep,
    teacher_id: TeacherIdPath,
    query: Annotated[OriginQuery, Query()],
) -> TeacherDetail:
    profile = get_visible_teacher(transaction, user, teacher_id)
    return load_teacher_detail(transaction, user, profile, query.origin)


@router.get("/teachers/{teacherId}/slots")
def get_teacher_slots(
    user: CurrentUser,
    transaction: TransactionDep,
    teacher_id: TeacherIdPath,
    query: Annotated[SlotCalendarQuery, Query()],
) -> SlotCalendar:
    profile = get_visible_teacher(transaction, user, teacher_id)
    return load_slot_calendar(transaction, user, profile, query)


@router.get("/favourites")
def list_favourites(
    user: CurrentUser, transaction: TransactionDep, query: Annotated[FavouritesQuery, Query()]
) -> Page[TeacherListItem]:
    return favourites.list_favourites(transaction, user, query)
