import sys
from functools import partial
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from klimis.imports.child_process import MAX_MEMORY_BYTES, limit_cpu_time, run_in_child_process
from klimis.imports.errors import FileTooComplexError
from tests.support.imports import build_workbook, preview_file, serialize_workbook
from tests.support.responses import get_error


def build_inflated_workbook(member_name, closing_tag, padding):
    """Return a valid workbook with `padding` inserted before `closing_tag` of one member."""
    content = serialize_workbook(build_workbook(Customers=[["name"], ["Budi"]]))
    file = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(file, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            replacement = padding + closing_tag if name == member_name else closing_tag
            archive.writestr(name, source.read(name).replace(closing_tag, replacement, 1))
    return file.getvalue()


@pytest.mark.parametrize(
    ("member_name", "closing_tag", "element", "element_count"),
    [
        ("xl/worksheets/sheet1.xml", b"</row>", b"<c/>", 24_000_000),
        ("xl/styles.xml", b"</cellXfs>", b"<xf/>", 19_000_000),
    ],
)
def test_workbook_with_millions_of_empty_elements_is_rejected(
    admin, member_name, closing_tag, element, element_count
):
    content = build_inflated_workbook(member_name, closing_tag, element * element_count)

    assert get_error(preview_file(admin, content)) == (413, "import_file_too_complex")


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces RLIMIT_DATA")
def test_child_process_cannot_exceed_its_memory():
    with pytest.raises(FileTooComplexError):
        run_in_child_process(partial(bytearray, MAX_MEMORY_BYTES))


def run_endless_loop():
    while True:
        pass


def test_parsing_stops_at_its_time_limit():
    with pytest.raises(FileTooComplexError), limit_cpu_time(0.01):
        run_endless_loop()
