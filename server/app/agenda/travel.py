"""The distance from a lesson to the ones before and after it."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property

from sqlalchemy import select
from sqlmodel import and_, col, or_

from app.agenda.schemas import SeriesTravel, Travel, TravelLeg
from app.bookings.enums import SLOT_HOLDING_STATUSES, BookingStatus
from app.bookings.models import Booking, BookingRequest
from app.bookings.scheduling.slot_rules import ONE_MINUTE
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.geo import GeoPoint, calculate_distance_km
from app.transaction import Transaction

# 20 km/h in a straight line, which allows for detours and city traffic.
TRAVEL_MIN_PER_KM = 3
VISITED_STATUSES = (*SLOT_HOLDING_STATUSES, BookingStatus.COMPLETED)


@dataclass(frozen=True)
class Visit:
    booking_id: str
    start_at: datetime
    duration_min: int
    location: GeoPoint

    @property
    def end_at(self) -> datetime:
        return self.start_at + self.duration_min * ONE_MINUTE

    @cached_property
    def day(self) -> date:
        return get_bangkok_date(self.start_at)


def build_visit(booking: Booking, start_at: datetime | None = None) -> Visit:
    """`start_at` is a proposed start, and defaults to the booking's."""
    location = GeoPoint(lat=booking.request.lat, lng=booking.request.lng)
    return Visit(booking.id, start_at or booking.start_at, booking.duration_min, location)


def load_visits(transaction: Transaction, teacher_id: str, days: Iterable[date]) -> list[Visit]:
    """Return the teacher's booked and completed lessons on `days`."""
    start_at = col(Booking.start_at)
    day_conditions = [
        and_(start_at >= midnight, start_at < midnight + timedelta(days=1))
        for midnight in map(get_bangkok_midnight, set(days))
    ]
    if not day_conditions:
        return []
    statement = (
        select(
            col(Booking.id),
            start_at,
            col(Booking.duration_min),
            col(BookingRequest.lat),
            col(BookingRequest.lng),
        )
        .join(BookingRequest)
        .where(
            col(Booking.teacher_id) == teacher_id,
            col(Booking.status).in_(VISITED_STATUSES),
            or_(*day_conditions),
        )
    )
    return [
        Visit(row.id, row.start_at, row.duration_min, GeoPoint(lat=row.lat, lng=row.lng))
        for row in transaction.session.execute(statement)
    ]


def calculate_series_travel(visits: list[Visit], booked_visits: list[Visit]) -> SeriesTravel:
    """`visits` are the dates of one request or proposal, in order."""
    if not visits:
        return SeriesTravel(from_previous=None, to_next=None, tight_date_count=0)
    travels = [calculate_travel(visit, booked_visits) for visit in visits]
    tight_travels = [travel for travel in travels if has_tight_leg(travel)]
    first_travel = (tight_travels or travels)[0]
    return SeriesTravel(**vars(first_travel), tight_date_count=len(tight_travels))


def has_tight_leg(travel: Travel) -> bool:
    return any(leg and leg.is_tight for leg in (travel.from_previous, travel.to_next))


def calculate_travel(visit: Visit, booked_visits: list[Visit]) -> Travel:
    day = visit.day
    neighbours = [
        other
        for other in booked_visits
        if other.day == day and other.booking_id != visit.booking_id
    ]
    neighbours.sort(key=lambda other: other.start_at)
    earlier_visits = [other for other in neighbours if other.end_at <= visit.start_at]
    later_visits = [other for other in neighbours if other.start_at >= visit.end_at]
    return Travel(
        from_previous=calculate_leg(visit, earlier_visits[-1]) if earlier_visits else None,
        to_next=calculate_leg(visit, later_visits[0]) if later_visits else None,
    )


def calculate_leg(visit: Visit, neighbour: Visit) -> TravelLeg:
    distance_km = round(calculate_distance_km(visit.location, neighbour.location))
    gap = max(neighbour.start_at - visit.end_at, visit.start_at - neighbour.end_at)
    gap_min = gap // ONE_MINUTE
    return TravelLeg(
        neighbour_start_at=neighbour.start_at,
        distance_km=distance_km,
        gap_min=gap_min,
        is_tight=distance_km * TRAVEL_MIN_PER_KM > gap_min,
    )
