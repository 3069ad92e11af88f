from tests.support.release import ADMIN_HEADERS, serve_upgraded_database


def test_upgrade_gives_each_person_a_color_of_their_own():
    with serve_upgraded_database() as client:
        team = client.get("/staff", headers=ADMIN_HEADERS).json()["items"]

    assert len(team) > 1
    assert sorted(staff["color"] for staff in team) == list(range(len(team)))
