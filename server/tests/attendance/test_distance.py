from klimis.attendance.distance import Position, calculate_distance_m
from tests.support.cases import load_cases, parametrize_cases


@parametrize_cases(load_cases("distance-cases.json"))
def test_distance_matches_the_shared_case(case):
    origin = Position(**case["input"]["origin"])
    destination = Position(**case["input"]["destination"])

    assert calculate_distance_m(origin, destination) == case["expected"]["distanceM"]
