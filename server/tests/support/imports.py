import json
from io import BytesIO

from openpyxl import Workbook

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
