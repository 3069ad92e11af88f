import json

import pytest

from klimis.database.context import enter_staff_context
from klimis.imports.customers.candidates import load_candidates
from tests.support.imports import (
    get_counts,
    import_file,
    list_codes,
    list_stored_fields,
    parse_content,
    preview_file,
)
from tests.support.responses import get_success_body

PHONE = "+6281200000001"
OTHER_PHONE = "+6281200000002"


def build_file(*rows):
    return "\n".join(["name,phone,points,notes", *rows])


def list_customers(admin):
    return list_stored_fields(admin, "/customers", "name", "phone", "pointsBalance")


def edit_only_customer(admin, **fields):
    [(customer_id,)] = list_stored_fields(admin, "/customers", "id")
    get_success_body(admin.patch(f"/customers/{customer_id}", json=fields))


def test_matched_customer_takes_the_notes_but_not_the_points_or_visits(shop, admin):
    shop.add_customer(name="André", phone=PHONE, points_balance=3)

    import_file(
        admin, f"name,phone,points,notes,visits,last visit\nANDRE,{PHONE},24,Fade,9,2024-12-28"
    )

    field_names = "name", "pointsBalance", "notes", "visitCount", "lastVisitAt"
    assert list_stored_fields(admin, "/customers", *field_names) == [("André", 3, "Fade", 0, None)]


@pytest.mark.parametrize(
    ("first_row", "second_row", "expected_name"),
    [
        pytest.param("Budi,", f"Budi,{PHONE}", "Budi", id="phone added"),
        pytest.param(f"Budi,{PHONE}", "Budi,", "Budi", id="phone blanked"),
        pytest.param(f"Budi,{PHONE}", "Budi,8.12E+10", "Budi", id="phone corrupt"),
        pytest.param(f"Budi,{PHONE}", f"Budi Santoso,{PHONE}", "Budi Santoso", id="name completed"),
        pytest.param(f"Budi Santoso,{PHONE}", f"Budi,{PHONE}", "Budi Santoso", id="name shortened"),
    ],
)
def test_changed_row_is_the_same_customer(admin, first_row, second_row, expected_name):
    import_file(admin, build_file(f"{first_row},24"))

    import_file(admin, build_file(f"{second_row},24"))

    assert list_customers(admin) == [(expected_name, PHONE, 24)]


def test_customer_who_was_edited_in_the_app_still_matches_their_row(admin):
    import_file(admin, build_file(f"Budi,{PHONE},24"))
    edit_only_customer(admin, name="Pak Santoso", phone=OTHER_PHONE)

    import_file(admin, build_file(f"Budi,{PHONE},24"))

    assert list_customers(admin) == [("Pak Santoso", OTHER_PHONE, 24)]


def test_merged_duplicate_is_not_created_again(shop, admin):
    survivor = shop.add_customer(name="Pak Santoso", phone=OTHER_PHONE)
    duplicate = shop.add_customer(name="Budi", phone=PHONE, points_balance=24)
    get_success_body(
        admin.post(f"/customers/{survivor.id}/merge", json={"duplicateId": duplicate.id})
    )

    assert get_counts(import_file(admin, build_file(f"Budi,{PHONE},24"))) == (0, 0, 1)


def test_same_name_with_another_phone_is_a_new_customer(shop, admin):
    shop.add_customer(name="Budi", phone=PHONE)

    assert get_counts(import_file(admin, build_file(f"Budi,{OTHER_PHONE}"))) == (1, 0, 0)


def test_deleted_customer_is_not_matched(shop, admin):
    shop.add_customer(name="Budi", deleted=True)

    assert get_counts(import_file(admin, "name\nBudi")) == (1, 0, 0)


def test_customer_of_another_business_is_not_matched(admin, other_shop):
    other_shop.add_customer(name="Budi")

    assert get_counts(import_file(admin, "name\nBudi")) == (1, 0, 0)


def test_relative_is_new_when_the_file_also_has_the_phones_owner(shop, admin):
    shop.add_customer(name="Budi", phone=PHONE)

    response = import_file(admin, build_file(f"Raka,{PHONE}", f"Budi,{PHONE}"))

    assert get_counts(response) == (1, 0, 1)


@pytest.mark.parametrize(
    ("stored_phones", "rows"),
    [
        pytest.param([PHONE], [f"Raka,{PHONE}"], id="another name on the phone"),
        pytest.param([PHONE], [f"Budi (anak),{PHONE}"], id="a relative's label"),
        pytest.param([PHONE, OTHER_PHONE], ["Budi,"], id="two namesakes"),
        pytest.param([None], ["Budi Santoso,"], id="a longer name and no phone"),
        pytest.param([None], [f"Budi,{PHONE}", f"Budi,{OTHER_PHONE}"], id="two rows for one"),
    ],
)
def test_unanswered_uncertain_match_changes_nothing(shop, admin, stored_phones, rows):
    for phone in stored_phones:
        shop.add_customer(name="Budi", phone=phone)

    response = import_file(admin, build_file(*rows))

    assert get_counts(response) == (0, 0, 0)
    assert {code for _, code in list_codes(response, "skippedRows")} == {"uncertain_match"}


class TestUncertainMatch:
    FILE = build_file(f"Raka,{PHONE},5,Fade")

    @pytest.fixture(autouse=True)
    def budi(self, shop):
        return shop.add_customer(name="Budi", phone=PHONE, points_balance=24)

    def test_preview_asks_with_the_candidates(self, admin, budi):
        [match] = preview_file(admin, self.FILE).json()["uncertainMatches"]

        assert (match["rowNumber"], match["name"]) == (2, "Raka")
        assert [candidate["id"] for candidate in match["candidates"]] == [str(budi.id)]

    def test_same_person_keeps_their_name_and_points(self, admin, budi):
        import_file(admin, self.FILE, matchChoices=json.dumps({2: str(budi.id)}))

        customers = list_stored_fields(admin, "/customers", "name", "pointsBalance", "notes")
        assert customers == [("Budi", 24, "Fade")]

    @pytest.mark.parametrize(
        "answer", [{"matchChoices": '{"2": null}'}, {"createsUncertainRows": "true"}]
    )
    def test_new_customer_is_created_once_despite_a_retry(self, admin, answer):
        import_file(admin, self.FILE, **answer)
        import_file(admin, self.FILE, **answer)

        assert list_customers(admin) == [("Budi", PHONE, 24), ("Raka", PHONE, 5)]

    def test_answer_that_names_no_candidate_is_not_applied(self, shop, admin):
        choices = {2: str(shop.add_customer(name="Yoga").id)}

        response = import_file(admin, self.FILE, matchChoices=json.dumps(choices))

        assert list_codes(response, "skippedRows") == [(2, "uncertain_match")]


@pytest.mark.parametrize("edited_notes", ["Guard 2", ""])
@pytest.mark.parametrize("file_notes", ["Fade", "High fade"])
def test_edited_note_is_never_overwritten(admin, edited_notes, file_notes):
    import_file(admin, build_file("Budi,,,Fade"))
    edit_only_customer(admin, notes=edited_notes)

    import_file(admin, build_file(f"Budi,,,{file_notes}"))

    assert list_stored_fields(admin, "/customers", "notes") == [(edited_notes,)]


def test_note_that_is_left_out_gets_a_warning(shop, admin):
    shop.add_customer(name="Budi", notes="Guard 2")

    response = import_file(admin, build_file("Budi,,,Fade"))

    assert list_codes(response, "warnings") == [(2, "notes_kept")]


def test_preview_shows_the_old_and_new_value_of_an_unedited_note(admin):
    import_file(admin, build_file("Budi,,,Fade"))

    [row] = preview_file(admin, build_file("Budi,,,High fade")).json()["updatedRows"]

    assert row["differences"] == [
        {"field": "notes", "oldValue": "Fade", "newValue": "High fade", "ownerName": None}
    ]


def test_namesakes_with_other_phones_are_not_loaded(shop):
    relative = shop.add_customer(name="Raka", phone=PHONE)
    shop.add_customer(name="Budi", phone=OTHER_PHONE)
    shop.add_customer(name="Yoga")
    rows = parse_content(build_file(f"Budi,{PHONE}")).valid_rows

    with shop.begin_write() as session:
        context = enter_staff_context(session, business_id=shop.id, staff_id=shop.admin.id)
        assert list(load_candidates(context, rows)) == [relative.id]
