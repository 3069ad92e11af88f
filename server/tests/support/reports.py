import csv
from io import StringIO

from klimis.exports.csv_writer import DELIMITERS
from tests.support.responses import get_success_body

EXPORT_PATH = "/reports/export.csv"


def build_range(from_date, to_date=None):
    return {"from": str(from_date), "to": str(to_date or from_date)}


def get_report(shop, **params):
    """Return the Admin's report: by default, of today in all branches."""
    return get_success_body(shop.admin.get("/reports", params=build_range(shop.today) | params))


def download_export(shop, export_type, *, language="en", **params):
    response = shop.admin.get(
        EXPORT_PATH,
        params=build_range(shop.today) | {"exportType": export_type} | params,
        headers={"Accept-Language": language},
    )
    return response.raise_for_status().content


def list_export_rows(shop, export_type, *, language="en", **params):
    content = download_export(shop, export_type, language=language, **params)
    file = StringIO(content.decode("utf-8-sig"), newline="")
    return list(csv.DictReader(file, delimiter=DELIMITERS[language]))


def sum_field(rows, field_name):
    return sum(int(row[field_name]) for row in rows)
