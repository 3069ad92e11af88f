import pytest

from tests.support.imports import (
    list_parsed_values,
    list_skipped_rows,
    list_warnings,
    parse_content,
)


def parse_visits(*texts, **options):
    rows = [f'Customer {index},"{text}"' for index, text in enumerate(texts)]
    return parse_content("\n".join(["Name,Last visit", *rows]), **options)


def list_visit_dates(parsed_file):
    return [
        time and str(time.date()) for (time,) in list_parsed_values(parsed_file, "last_visit_at")
    ]


def build_card(*lines, version="3.0"):
    return "\r\n".join(["BEGIN:VCARD", f"VERSION:{version}", *lines, "END:VCARD", ""])


@pytest.mark.parametrize(
    "cells",
    [
        ",081200000001",
        "(021) 555-0100,081200000001",
        "0215550100 ::: 081200000001,",
        "tidak ada,081200000001",
        "WA: 0812-0000-0001,",
        "081200000001 (istri),",
    ],
)
def test_mobile_number_is_chosen_from_both_phone_columns(cells):
    parsed_file = parse_content(f"Name,Phone 1 - Value,Phone 2 - Value\nBudi,{cells}")

    assert list_parsed_values(parsed_file, "phone") == [("+6281200000001",)]


def test_landline_is_kept_when_there_is_no_mobile_number():
    parsed_file = parse_content("Name,Mobile,Telephone\nBudi,,0215550100")

    assert list_parsed_values(parsed_file, "phone") == [("+62215550100",)]


def test_loyverse_points_lose_their_fraction():
    parsed_file = parse_content("Customer name,Customer code,Points balance\nBudi,,12.50")

    assert list_parsed_values(parsed_file, "points_balance") == [(12,)]


def test_kasir_pintar_instructions_are_not_a_customer():
    header = "email_customer_edit,nama_lengkap_customer_edit,no_hp,point"

    parsed_file = parse_content(f"{header}\nIsi email,Isi nama,Isi nomor,\n,Budi,081200000001,5")

    assert list_parsed_values(parsed_file, "name", "points_balance") == [("Budi", 5)]


@pytest.mark.parametrize(
    "text",
    [
        "28-12-2024",
        "12/28/24 2:05 PM",
        "28.12.2024 14.05",
        "2024-12-28",
        "2024-12-28T23:30:00+07:00",
        "Sabtu, 28 Desember 2024 14.05 WIB",
        "28 Des 24",
        "Dec 28, 2024",
        "45654",
    ],
)
def test_date_is_read_as_people_write_it(text):
    assert list_visit_dates(parse_visits(text)) == ["2024-12-28"]


@pytest.mark.parametrize(
    ("evidence", "expected"), [("28/12/2024", "2024-09-02"), ("12/28/2024", "2024-02-09")]
)
def test_one_date_shows_the_order_of_all(evidence, expected):
    parsed_file = parse_visits("02/09/2024", evidence)

    assert list_visit_dates(parsed_file)[0] == expected
    assert parsed_file.findings.ambiguous_date is None


def test_ambiguous_order_is_asked_once():
    assert parse_visits("02/09/2024", "03/04/2024").findings.ambiguous_date == "02/09/2024"


def test_ambiguous_date_is_not_guessed():
    parsed_file = parse_visits("02/09/2024")

    assert list_visit_dates(parsed_file) == [None]
    assert list_warnings(parsed_file) == [(2, "ambiguous_date")]


@pytest.mark.parametrize(
    ("order", "expected"), [("day_first", "2024-09-02"), ("month_first", "2024-02-09")]
)
def test_chosen_order_applies_to_ambiguous_dates_only(order, expected):
    parsed_file = parse_visits("02/09/2024", "2024-03-04", date_order=order)

    assert list_visit_dates(parsed_file) == [expected, "2024-03-04"]


@pytest.mark.parametrize("text", ["kemarin", "14", "31/02/2024", "2999-01-01", "9" * 30])
def test_unreadable_date_is_left_out_with_a_warning(text):
    assert list_warnings(parse_visits(text)) == [(2, "invalid_date")]


@pytest.mark.parametrize(
    "card",
    [
        build_card("FN:André", "item1.TEL;type=CELL:+62 812-0000-0001"),
        build_card("N:;André;;;", "TEL;type=HOME:0215550100", "TEL:081200000001"),
        build_card("FN:André", "TEL;VALUE=uri:tel:+62-812-0000-0001", version="4.0"),
        build_card(
            "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=41=6E=64=",
            "=72=C3=A9",
            "TEL;CELL;PREF:081200000001",
            "PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ",
            " SkZJRg==",
            "",
            version="2.1",
        ),
    ],
    ids=["iPhone", "name parts and a landline", "version 4", "Android"],
)
def test_contact_card(card):
    assert list_parsed_values(parse_content(card), "name", "phone") == [("André", "+6281200000001")]


@pytest.mark.parametrize("line_ending", ["\n", "\r", "\r\n   \r\n"])
def test_contact_cards_with_other_line_endings(line_ending):
    content = (build_card("FN:Budi") + build_card("FN:Yoga")).replace("\r\n", line_ending)

    assert list_parsed_values(parse_content(content), "name") == [("Budi",), ("Yoga",)]


def test_contact_card_keeps_its_note():
    parsed_file = parse_content(build_card("FN:Budi", r"NOTE:Fade\, no gel\nGuard 2"))

    assert list_parsed_values(parsed_file, "notes") == [("Fade, no gel\nGuard 2",)]


def test_damaged_card_costs_no_other():
    parsed_file = parse_content("BEGIN:VCARD\r\nFN:Cut off\r\n" + build_card("FN:Yoga"))

    assert list_skipped_rows(parsed_file) == [(1, "unreadable_card")]
    assert list_parsed_values(parsed_file, "name") == [("Yoga",)]
