from tests.helpers import read_json


def get_statement(client, teacher, **params):
    return read_json(client.get("/me/statement", params=params, headers=teacher.headers))


def get_year_summary(client, teacher, year):
    response = client.get("/me/statement/summary", params={"year": year}, headers=teacher.headers)
    return read_json(response)


def omit_zeros(amounts):
    return {name: value for name, value in amounts.items() if value != 0}
