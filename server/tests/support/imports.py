import json
from io import BytesIO
from uuid import uuid4

from openpyxl import Workbook

from klimis.imports.options import ImportOptions
from klimis.imports.parsing import TargetBranch, parse_file
from tests.support.responses import get_success_body, pick_fields


def upload_file(member, path, content, import_type="customers", *, columns=None, **form_fields):
    """Post `content`, which is bytes or text, as a multipart form."""
    if columns is not None:
        form_fields["columnIndexes"] = json.dumps(columns)
    file_bytes = content.encode() if isinstance(content, str) else content
    return member.post(
        path, data={"importType": import_type, **form_fields}, files={"file": ("data", file_bytes)}
    )


def preview_file(member, content, import_type="customers", **options):
    return upload_file(member, "/imports/preview", content, import_type, **options)


def import_file(member, content, import_type="customers", **options):
    return upload_file(member, "/imports", content, import_type, **options)


def get_counts(response):
    result = get_success_body(response)
    return result["createdCount"], result["updatedCount"], result["unchangedCount"]


def list_codes(response, list_name):
    """Return the row number and code of each entry of `skippedRows` or `warnings`."""
    return pick_fields(get_success_body(response)[list_name], "rowNumber", "code")


def parse_content(content, import_type="customers", **options):
    """Parse bytes or text without a request or a database."""
    return parse_file(
        content.encode() if isinstance(content, str) else content,
        options=ImportOptions(import_type=import_type, **options),
        branches=[TargetBranch(uuid4(), "Kemang", "Asia/Jakarta")],
    )


def list_parsed_values(parsed_file, *names):
    return [tuple(row.values.get(name) for name in names) for row in parsed_file.valid_rows]


def list_skipped_rows(parsed_file):
    return [(row.number, row.code) for row in parsed_file.findings.skipped_rows]


def list_warnings(parsed_file):
    return [(row.number, row.code) for row in parsed_file.findings.warnings]


def list_stock(admin, branch):
    """Return the name and quantity of each product that has a stock level in `branch`."""
    snapshot = get_success_body(admin.get("/sync"))
    names = {service["id"]: service["name"] for service in snapshot["services"]}
    levels = [level for level in snapshot["stockLevels"] if level["branchId"] == str(branch.id)]
    return sorted((names[level["serviceId"]], level["quantity"]) for level in levels)


def list_stored_fields(member, path, *field_names):
    """Return a tuple of the named fields for each record on the first page of `path`."""
    return pick_fields(get_success_body(member.get(path))["items"], *field_names)


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def serialize_workbook(workbook):
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()
