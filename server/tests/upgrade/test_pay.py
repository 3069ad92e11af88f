from tests.support.release import ADMIN_HEADERS, serve_upgraded_database

DIMAS_ID = "10bf267d-3dc0-40b7-bdc1-012696682ff1"
DRAFT_PATH = "/payslips/4947b48f-4871-45a5-858b-82d27e7efe6c"


def test_allowance_that_a_paid_period_missed_is_still_paid():
    extra_sql = f"DELETE FROM public.paid_days WHERE staff_id = '{DIMAS_ID}' AND kind = 'allowance'"

    with serve_upgraded_database(extra_sql=extra_sql) as client:
        breakdown = client.get(DRAFT_PATH, headers=ADMIN_HEADERS).json()["breakdown"]

    assert (breakdown["allowanceDayCount"], breakdown["allowance"]) == (2, 40_000)
