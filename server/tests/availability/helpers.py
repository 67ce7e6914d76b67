MONDAY = 0
TUESDAY = 1
SUNDAY = 6


def parse_minute_of_day(time_text):
    hours, minutes = time_text.split(":")
    return int(hours) * 60 + int(minutes)


def build_window(start, end):
    return {"startMin": parse_minute_of_day(start), "endMin": parse_minute_of_day(end)}


def build_rule(weekday, start, end):
    return {"weekday": weekday} | build_window(start, end)


def build_blocked_day(date):
    return {"date": date, "blocked": True}


def build_blocked_window(date, start, end):
    return {"date": date, "blocked": True} | build_window(start, end)


def build_extra_window(date, start, end):
    return {"date": date, "blocked": False} | build_window(start, end)


def put_availability(client, teacher, *, rules=(), exceptions=(), **fields):
    body = {"rules": rules, "exceptions": exceptions} | fields
    return client.put("/me/availability", json=body, headers=teacher.headers)
