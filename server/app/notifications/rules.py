"""For each kind of notification: the screen that it opens, its group, channels and topic."""

from dataclasses import dataclass

from app.notifications.kinds import Channel
from app.notifications.kinds import NotificationGroup as Group
from app.notifications.kinds import NotificationKind as Kind
from app.notifications.kinds import NotificationTargetType as Target
from app.notifications.kinds import NotificationTopic as Topic

PUSH_ONLY = frozenset({Channel.PUSH})
NO_SMS = frozenset({Channel.PUSH, Channel.EMAIL})
# An SMS costs money, so it is only for what needs an answer or changes a plan.
ALL_CHANNELS = frozenset(Channel)


@dataclass(frozen=True)
class Rule:
    target_type: Target
    group: Group
    channels: frozenset[Channel]
    topic: Topic | None = None


RULES_BY_KIND: dict[Kind, Rule] = {
    Kind.BOOKING_REQUESTED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.SERIES_REQUESTED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_ACCEPTED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_PAYMENT_DUE: Rule(Target.BOOKING, Group.PAYMENTS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_PAYMENT_OVERDUE: Rule(Target.BOOKING, Group.PAYMENTS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_PAYMENT_REMINDER: Rule(Target.BOOKING, Group.PAYMENTS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_PAYMENT_INCOMPLETE: Rule(
        Target.BOOKING, Group.PAYMENTS, ALL_CHANNELS, Topic.STATUS
    ),
    Kind.BOOKING_PAYMENT_RETURNED: Rule(Target.BOOKING, Group.PAYMENTS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_TIME_RELEASED: Rule(Target.BOOKING, Group.BOOKINGS, NO_SMS, Topic.STATUS),
    Kind.BOOKING_TIME_TAKEN: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_DECLINED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_PAID: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_TRAVELLING: Rule(Target.BOOKING, Group.LESSON_DAY, NO_SMS, Topic.STATUS),
    Kind.BOOKING_ARRIVED: Rule(Target.BOOKING, Group.LESSON_DAY, NO_SMS, Topic.STATUS),
    Kind.BOOKING_TEACHING: Rule(Target.BOOKING, Group.LESSON_DAY, PUSH_ONLY, Topic.STATUS),
    Kind.BOOKING_COMPLETED: Rule(Target.BOOKING, Group.LESSON_DAY, NO_SMS, Topic.STATUS),
    Kind.BOOKING_CANCELLED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.SERIES_CANCELLED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.TIME_OFF: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.TIME_OFF_REFUNDED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_EXPIRED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.STATUS),
    Kind.BOOKING_REOPENED: Rule(Target.BOOKING, Group.BOOKINGS, NO_SMS, Topic.STATUS),
    Kind.RESCHEDULE_PROPOSED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.PROPOSAL),
    Kind.SERIES_RESCHEDULE_PROPOSED: Rule(
        Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.PROPOSAL
    ),
    Kind.RESCHEDULE_ACCEPTED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.START_TIME),
    Kind.SERIES_RESCHEDULE_ACCEPTED: Rule(
        Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.START_TIME
    ),
    Kind.RESCHEDULE_DECLINED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.PROPOSAL),
    Kind.RESCHEDULE_WITHDRAWN: Rule(Target.BOOKING, Group.BOOKINGS, NO_SMS, Topic.PROPOSAL),
    Kind.RESCHEDULE_LAPSED: Rule(Target.BOOKING, Group.BOOKINGS, ALL_CHANNELS, Topic.PROPOSAL),
    Kind.REMINDER_DAY: Rule(Target.BOOKING, Group.REMINDERS, NO_SMS, Topic.REMINDER),
    Kind.REMINDER_HOUR: Rule(Target.BOOKING, Group.REMINDERS, NO_SMS, Topic.REMINDER),
    Kind.CONTINUATION_DUE: Rule(Target.CONTINUATION, Group.REMINDERS, NO_SMS),
    Kind.CONTINUATION_SUGGESTED: Rule(Target.CONTINUATION, Group.REMINDERS, NO_SMS),
    Kind.MESSAGE: Rule(Target.CONVERSATION, Group.MESSAGES, NO_SMS),
    Kind.MISSED_CALL: Rule(Target.CONVERSATION, Group.MESSAGES, PUSH_ONLY),
    Kind.LESSON_NOTE: Rule(Target.BOOKING, Group.LESSON_DAY, PUSH_ONLY),
    Kind.NEW_REVIEW: Rule(Target.REVIEW, Group.LESSON_DAY, PUSH_ONLY),
    Kind.PAYMENT_NOT_FOUND: Rule(Target.PAYMENT, Group.PAYMENTS, ALL_CHANNELS, Topic.STATUS),
    Kind.FEES_PAID: Rule(Target.WALLET, Group.PAYMENTS, NO_SMS),
    Kind.WALLET_CREDIT: Rule(Target.WALLET, Group.PAYMENTS, NO_SMS),
    Kind.WITHDRAWAL_PAID: Rule(Target.WALLET, Group.DECISIONS, NO_SMS),
    Kind.WITHDRAWAL_REJECTED: Rule(Target.WALLET, Group.DECISIONS, NO_SMS),
    Kind.APPLICATION_APPROVED: Rule(Target.APPLICATION, Group.DECISIONS, NO_SMS),
    Kind.APPLICATION_REJECTED: Rule(Target.APPLICATION, Group.DECISIONS, NO_SMS),
    Kind.NAME_APPROVED: Rule(Target.NAME, Group.DECISIONS, NO_SMS),
    Kind.NAME_REJECTED: Rule(Target.NAME, Group.DECISIONS, NO_SMS),
    Kind.CONTENT_REMOVED: Rule(Target.REPORT, Group.DECISIONS, NO_SMS),
    Kind.BOOKING_REPORT_RESOLVED: Rule(Target.REPORT, Group.DECISIONS, NO_SMS),
    Kind.REPORT_RESOLVED: Rule(Target.REPORT, Group.DECISIONS, NO_SMS),
    Kind.APPLICATIONS_QUEUED: Rule(
        Target.STAFF_QUEUE, Group.STAFF_QUEUES, ALL_CHANNELS, Topic.QUEUE_SIZE
    ),
    Kind.NAMES_QUEUED: Rule(Target.STAFF_QUEUE, Group.STAFF_QUEUES, ALL_CHANNELS, Topic.QUEUE_SIZE),
    Kind.PAYMENTS_QUEUED: Rule(
        Target.STAFF_QUEUE, Group.STAFF_QUEUES, ALL_CHANNELS, Topic.QUEUE_SIZE
    ),
    Kind.WITHDRAWALS_QUEUED: Rule(
        Target.STAFF_QUEUE, Group.STAFF_QUEUES, ALL_CHANNELS, Topic.QUEUE_SIZE
    ),
    Kind.REPORTS_QUEUED: Rule(
        Target.STAFF_QUEUE, Group.STAFF_QUEUES, ALL_CHANNELS, Topic.QUEUE_SIZE
    ),
}

# The first notification of a new booking, which has none to supersede.
INITIAL_KINDS = {Kind.BOOKING_REQUESTED, Kind.SERIES_REQUESTED}

# The topics whose earlier notifications become obsolete with a new one of the key's topic.
SUPERSEDED_TOPICS = {
    Topic.STATUS: {Topic.STATUS, Topic.START_TIME, Topic.REMINDER},
    Topic.START_TIME: {Topic.START_TIME, Topic.REMINDER},
    Topic.PROPOSAL: {Topic.PROPOSAL},
}
