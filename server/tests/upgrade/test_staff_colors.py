from tests.support.release import ADMIN_HEADERS


def test_upgrade_gives_each_person_a_color_of_their_own(shared_client):
    team = shared_client.get("/staff", headers=ADMIN_HEADERS).json()["items"]

    assert len(team) > 1
    assert sorted(staff["color"] for staff in team) == list(range(len(team)))
