from datetime import datetime
from uuid import NAMESPACE_OID, uuid4, uuid5

from klimis.pages.wait_estimates import BookedTime, QueueState, Ticket, estimate_waits
from tests.support.cases import load_cases, parametrize_cases

WAIT_CASES = load_cases("wait-estimate-cases.json")


def derive_id(name):
    return name and uuid5(NAMESPACE_OID, name)


def parse_record(model, values):
    ids = {
        "id": uuid4(),
        "barberId": derive_id(values["barberId"]),
        "serviceIds": list(map(derive_id, values.get("serviceIds", []))),
    }
    return model.model_validate(values | ids)


@parametrize_cases(WAIT_CASES["cases"])
def test_shared_case(case):
    queue = QueueState(
        tickets=[parse_record(Ticket, ticket) for ticket in case["tickets"]],
        bookings=[parse_record(BookedTime, booking) for booking in case["bookings"]],
        service_minutes={
            derive_id(item["id"]): item["durationMin"] for item in WAIT_CASES["services"]
        },
        barber_ids=list(map(derive_id, case["barberIds"])),
        clocked_in_barber_ids=list(map(derive_id, case["clockedInBarberIds"])),
        off_duty_barber_ids=list(map(derive_id, case.get("offDutyBarberIds", []))),
        now=datetime.fromisoformat(WAIT_CASES["now"]),
    )

    wait_minutes, next_wait_minutes = estimate_waits(queue)

    waits = [wait_minutes.get(ticket.id) for ticket in queue.tickets]
    assert {"waits": waits, "nextWait": next_wait_minutes} == case["expected"]
